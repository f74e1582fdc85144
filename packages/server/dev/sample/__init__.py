"""Generates the sample dataset: invented hill towns at the positions of the real ones."""
