import numpy as np
import pytest
import torch
from ai_edge_litert.interpreter import Interpreter

from wheel_training.export import export_network
from wheel_training.network import INPUT_SIZE, SegmentationNetwork

MAX_MODEL_BYTES = 2_000_000


@pytest.fixture(scope="module")
def network() -> SegmentationNetwork:
    """A random network with a nonzero head and nontrivial normalization statistics."""
    torch.manual_seed(0)
    network = SegmentationNetwork()
    torch.nn.init.normal_(network.head.weight, std=0.3)
    with torch.no_grad():
        for _ in range(20):
            network(torch.rand(2, 3, 64, 64))
    return network.eval()


def test_exported_model_matches_the_network(network: SegmentationNetwork) -> None:
    image = torch.rand(1, INPUT_SIZE, INPUT_SIZE, 3)
    interpreter = Interpreter(model_content=export_network(network))
    interpreter.allocate_tensors()

    interpreter.set_tensor(interpreter.get_input_details()[0]["index"], image.numpy())
    interpreter.invoke()

    actual = interpreter.get_tensor(interpreter.get_output_details()[0]["index"])
    expected = network(image.permute(0, 3, 1, 2)).sigmoid().detach().numpy()
    np.testing.assert_allclose(actual, expected, atol=0.02)


def test_exported_model_fits_the_size_limit(network: SegmentationNetwork) -> None:
    assert len(export_network(network)) <= MAX_MODEL_BYTES
