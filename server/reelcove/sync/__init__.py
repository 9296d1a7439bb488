"""The backup: last-writer-wins records that devices push and pull."""
