"""Reelcove's optional sign-in and sync service."""
