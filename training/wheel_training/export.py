"""Converts the network to TFLite: NHWC RGB in 0..1 to NCHW probabilities."""

from typing import cast

import numpy as np
import torch
from torch import Tensor

from wheel_training.network import (
    HEAD_UPSCALE,
    INPUT_SIZE,
    OUTPUT_CHANNELS,
    Convolution,
    DecoderLevel,
    EncoderLevel,
    SegmentationNetwork,
)
from wheel_training.tflite_graph import GraphBuilder, GraphTensor, schema


def add_conv_2d(
    graph: GraphBuilder,
    features: GraphTensor,
    kernel: Tensor,
    bias: Tensor,
    *,
    stride: int = 1,
    has_relu: bool = False,
) -> GraphTensor:
    """Adds an unpadded convolution. `kernel` is (output, height, width, input)."""
    size = (features.shape[1] - kernel.shape[1]) // stride + 1
    activations = schema.ActivationFunctionType
    return graph.add_operator(
        "CONV_2D",
        [features, graph.add_weights(kernel.numpy()), graph.add_weights(bias.numpy())],
        (1, size, size, len(kernel)),
        "Conv2DOptions",
        padding=schema.Padding.VALID,
        strideW=stride,
        strideH=stride,
        fusedActivationFunction=activations.RELU if has_relu else activations.NONE,
    )


def add_convolution(graph: GraphBuilder, features: GraphTensor, layer: Convolution) -> GraphTensor:
    """Adds `layer` with its batch normalization folded into the kernel and bias."""
    state = layer.normalization.state_dict()
    scale = state["weight"] / torch.sqrt(state["running_var"] + layer.normalization.eps)
    kernel = (layer.weight * scale[:, None]).view(layer.kernel_shape)
    bias = state["bias"] - state["running_mean"] * scale
    if layer.padding:
        # TFLite's SAME padding is asymmetric at stride 2, unlike PyTorch's.
        _, size, _, width = features.shape
        size += 2 * layer.padding
        paddings = np.array([[0, 0], [1, 1], [1, 1], [0, 0]], np.int32) * layer.padding
        inputs = [features, graph.add_constant(paddings)]
        features = graph.add_operator("PAD", inputs, (1, size, size, width), "PadOptions")
    return add_conv_2d(graph, features, kernel, bias, stride=layer.stride, has_relu=layer.has_relu)


def add_sum(graph: GraphBuilder, first: GraphTensor, second: GraphTensor) -> GraphTensor:
    return graph.add_operator("ADD", [first, second], first.shape, "AddOptions")


def add_encoder_level(
    graph: GraphBuilder, features: GraphTensor, level: EncoderLevel
) -> GraphTensor:
    features = add_convolution(graph, features, level.downsample)
    for layer in level.residuals:
        residual = add_convolution(graph, features, cast("Convolution", layer))
        features = add_sum(graph, features, residual)
    return features


def add_decoder_level(
    graph: GraphBuilder, features: GraphTensor, skip_features: GraphTensor, level: DecoderLevel
) -> GraphTensor:
    projected = add_convolution(graph, features, level.projection)
    upsampled = graph.add_operator(
        "RESIZE_NEAREST_NEIGHBOR",
        [projected, graph.add_constant(np.array(skip_features.shape[1:3], np.int32))],
        skip_features.shape,
        "ResizeNearestNeighborOptions",
    )
    return add_convolution(graph, add_sum(graph, upsampled, skip_features), level.merge)


def add_head(graph: GraphBuilder, features: GraphTensor, head: torch.nn.Conv2d) -> GraphTensor:
    channel_count = len(OUTPUT_CHANNELS)
    # pixel_shuffle groups its input by channel; DEPTH_TO_SPACE groups it by subpixel.
    order = torch.arange(head.out_channels).view(channel_count, -1).T.flatten()
    kernel, bias = head.weight[order].permute(0, 2, 3, 1), head.get_parameter("bias")[order]
    logits = graph.add_operator(
        "DEPTH_TO_SPACE",
        [add_conv_2d(graph, features, kernel, bias)],
        (1, INPUT_SIZE, INPUT_SIZE, channel_count),
        "DepthToSpaceOptions",
        blockSize=HEAD_UPSCALE,
    )
    probabilities = graph.add_operator("LOGISTIC", [logits], logits.shape)
    # Planar output lets JavaScript take each channel as a subarray, without copying.
    return graph.add_operator(
        "TRANSPOSE",
        [probabilities, graph.add_constant(np.array([0, 3, 1, 2], np.int32))],
        (1, channel_count, INPUT_SIZE, INPUT_SIZE),
        "TransposeOptions",
    )


@torch.no_grad()
def export_network(network: SegmentationNetwork) -> bytes:
    graph = GraphBuilder()
    image = graph.add_tensor((1, INPUT_SIZE, INPUT_SIZE, 3))
    features = graph.add_operator("SQRT", [image], image.shape)
    features = add_convolution(graph, features, network.stem)
    skips = []
    for level in network.encoder:
        skips.append(features)
        features = add_encoder_level(graph, features, cast("EncoderLevel", level))
    for level in network.decoder:
        features = add_decoder_level(graph, features, skips.pop(), cast("DecoderLevel", level))
    return graph.serialize_model(image, add_head(graph, features, network.head))
