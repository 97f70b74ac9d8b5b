"""Data-parallel training on the CPU, with one single-threaded process for each core."""

import logging
import math
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor, distributed
from torch.multiprocessing.spawn import start_processes
from torch.nn import functional
from torch.nn.parallel import DistributedDataParallel

from wheel_training.arrays import Array
from wheel_training.augmentation import build_example
from wheel_training.dataset import read_scene, use_one_thread
from wheel_training.network import SegmentationNetwork

logger = logging.getLogger(__name__)

PROCESS_COUNT = 2
CHECKPOINT_INTERVAL = 200
WARMUP_STEP_COUNT = 60
POOL_SIZE = 500
EXAMPLES_PER_DECODE = 3
# In the order of network.OUTPUT_CHANNELS.
CHANNEL_LOSS_WEIGHTS = (2.5, 1.0, 0.7, 0.6, 1.0)


@dataclass(frozen=True)
class Stage:
    """A run of steps at one image size. The learning rate changes linearly over it."""

    seed: int
    scene_seeds: range
    image_size: int
    batch_size: int
    """Examples for each process."""
    step_count: int
    learning_rates: tuple[float, float]


def generate_examples(
    rng: Generator, stage: Stage, scene_directory: Path
) -> Iterator[tuple[Array, Array]]:
    """Yields examples forever. Decoding is slow, so each decoded pool is used several times."""
    pool_count = math.ceil(len(stage.scene_seeds) / POOL_SIZE)
    while True:
        for seeds in np.array_split(rng.permutation(stage.scene_seeds), pool_count):
            renders = [read_scene(scene_directory, seed) for seed in seeds]
            for index in rng.permutation(len(renders) * EXAMPLES_PER_DECODE):
                yield build_example(rng, renders[index % len(renders)], stage.image_size)


def build_batch(examples: Iterator[tuple[Array, Array]], batch_size: int) -> list[Tensor]:
    """Returns the NCHW images and targets, in channels-last memory."""
    return [
        torch.from_numpy(np.stack(arrays)).permute(0, 3, 1, 2)
        for arrays in zip(*islice(examples, batch_size), strict=True)
    ]


def compute_loss(logits: Tensor, targets: Tensor) -> Tensor:
    weights = torch.tensor(CHANNEL_LOSS_WEIGHTS).view(1, -1, 1, 1)
    return functional.binary_cross_entropy_with_logits(logits, targets, weights)


def compute_learning_rate(stage: Stage, step: int) -> float:
    first_rate, last_rate = stage.learning_rates
    rate = first_rate + (last_rate - first_rate) * step / stage.step_count
    return rate * min(1, step / WARMUP_STEP_COUNT)


def create_optimizers(network: SegmentationNetwork) -> list[torch.optim.Optimizer]:
    """Muon updates the convolution matrices; AdamW updates the head and the normalizations."""
    matrices = [parameter for parameter in network.parameters() if parameter.ndim == 2]
    others = [parameter for parameter in network.parameters() if parameter.ndim != 2]
    return [
        torch.optim.Muon(matrices, weight_decay=0.05, adjust_lr_fn="match_rms_adamw"),
        torch.optim.AdamW(others, weight_decay=0, fused=True),
    ]


def run_process(
    rank: int, stage: Stage, scene_directory: Path, initial_path: Path | None, output_path: Path
) -> None:
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    use_one_thread()
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(stage.seed)
    examples = generate_examples(np.random.default_rng([stage.seed, rank]), stage, scene_directory)
    rendezvous_url = get_rendezvous_path(output_path).as_uri()
    distributed.init_process_group("gloo", rendezvous_url, world_size=PROCESS_COUNT, rank=rank)

    network = load_network(initial_path) if initial_path else SegmentationNetwork()
    parallel_network = DistributedDataParallel(network.train(), forward_sync_buffers=False)
    optimizers = create_optimizers(network)
    losses = []
    for step in range(1, stage.step_count + 1):
        images, targets = build_batch(examples, stage.batch_size)
        loss = compute_loss(parallel_network(images), targets)
        torch.autograd.backward(loss)
        for optimizer in optimizers:
            optimizer.param_groups[0]["lr"] = compute_learning_rate(stage, step)
            optimizer.step()
            optimizer.zero_grad()
        losses.append(loss.item())
        if rank == 0 and (step % CHECKPOINT_INTERVAL == 0 or step == stage.step_count):
            logger.info("step=%d/%d loss=%.4f", step, stage.step_count, np.mean(losses))
            losses.clear()
            torch.save(network.state_dict(), output_path)
    distributed.destroy_process_group()


def get_rendezvous_path(output_path: Path) -> Path:
    return output_path.resolve().with_suffix(".rendezvous")


def load_network(checkpoint_path: Path) -> SegmentationNetwork:
    network = SegmentationNetwork()
    network.load_state_dict(torch.load(checkpoint_path))
    return network.eval()


def train_stage(
    stage: Stage, scene_directory: Path, initial_path: Path | None, output_path: Path
) -> None:
    """Trains from the checkpoint at `initial_path`, or from random weights if it is None."""
    get_rendezvous_path(output_path).unlink(missing_ok=True)
    arguments = (stage, scene_directory, initial_path, output_path)
    start_processes(run_process, arguments, nprocs=PROCESS_COUNT)
