"""Procedural 3D renderer of labelled wheel and non-wheel scenes."""
