"""Celery's entry point: `celery --app reelcove.worker worker`."""

from celery import Celery

from reelcove.app import create_app

celery: Celery = create_app().extensions["celery"]
