"""Array type aliases and the small numeric helpers that every module shares."""

from collections.abc import Callable, Sequence
from typing import Any, ParamSpec, TypeVar, cast

import numba
import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

# OpenCV's stubs return arrays of an unspecified dtype, so docstrings state the dtype instead.
Array = NDArray[Any]

Item = TypeVar("Item")
Parameters = ParamSpec("Parameters")


def compile_kernel(function: Callable[Parameters, Item]) -> Callable[Parameters, Item]:
    """Applies `numba.njit` and keeps the signature of `function` for the type checker."""
    compiled = numba.njit(cache=True, fastmath=True, error_model="numpy")(function)
    return cast("Callable[Parameters, Item]", compiled)


def sample_item(
    rng: Generator, items: Sequence[Item], weights: Sequence[float] | None = None
) -> Item:
    probabilities = None if weights is None else np.divide(weights, sum(weights))
    return items[rng.choice(len(items), p=probabilities)]


def sample_integer(rng: Generator, minimum: int, maximum: int) -> int:
    """Returns an integer in `minimum..maximum`, both inclusive."""
    return int(rng.integers(minimum, maximum + 1))


def sample_log_uniform(rng: Generator, minimum: float, maximum: float) -> float:
    return float(np.exp(rng.uniform(np.log(minimum), np.log(maximum))))


def normalize_vectors(vectors: Array) -> Array:
    """Scales each vector along the last axis to length 1."""
    lengths = np.sqrt(np.einsum("...i,...i", vectors, vectors))
    normalized: Array = vectors / (lengths[..., None] + 1e-12)
    return normalized
