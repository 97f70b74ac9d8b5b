"""Renders the scenes, trains the network and writes the app's model file."""

import argparse
from pathlib import Path

from wheel_training.dataset import write_scenes
from wheel_training.export import export_network
from wheel_training.training import PROCESS_COUNT, Stage, load_network, train_stage

MODEL_PATH = Path(__file__).parents[2] / "src/assets/models/wheel_sections.tflite"

STAGES = (
    Stage(
        seed=1,
        scene_seeds=range(5000),
        image_size=128,
        batch_size=16,
        step_count=1600,
        learning_rates=(6e-3, 1e-3),
    ),
    Stage(
        seed=2,
        scene_seeds=range(12_000),
        image_size=160,
        batch_size=16,
        step_count=800,
        learning_rates=(3e-3, 3e-3),
    ),
    Stage(
        seed=3,
        scene_seeds=range(12_000),
        image_size=160,
        batch_size=16,
        step_count=600,
        learning_rates=(3e-3, 1.4e-3),
    ),
    Stage(
        seed=4,
        scene_seeds=range(13_000),
        image_size=192,
        batch_size=16,
        step_count=3000,
        learning_rates=(2.4e-3, 0),
    ),
)


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m wheel_training", description=__doc__)
    parser.add_argument("work_directory", type=Path, help="receives the scenes and checkpoints")
    parser.add_argument("--output", type=Path, default=MODEL_PATH, help="path of the TFLite file")
    arguments = parser.parse_args()

    scene_directory = arguments.work_directory / "scenes"
    checkpoint_paths = [arguments.work_directory / f"stage_{stage.seed}.pt" for stage in STAGES]
    scene_count = max(stage.scene_seeds.stop for stage in STAGES)
    write_scenes(scene_directory, range(scene_count), PROCESS_COUNT)
    initial_path = None
    for stage, checkpoint_path in zip(STAGES, checkpoint_paths, strict=True):
        train_stage(stage, scene_directory, initial_path, checkpoint_path)
        initial_path = checkpoint_path
    arguments.output.write_bytes(export_network(load_network(checkpoint_paths[-1])))


if __name__ == "__main__":
    main()
