"""Trains the wheel section segmentation model on procedural renders."""
