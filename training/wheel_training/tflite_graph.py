"""Builds a TFLite file from builtin operators, with LiteRT's generated schema classes."""

from dataclasses import dataclass
from typing import Any

import flatbuffers
import numpy as np
from ai_edge_litert import schema_py_generated

from wheel_training.arrays import Array

# The generated module has no type annotations.
schema: Any = schema_py_generated

SCHEMA_VERSION = 3
# DEQUANTIZE accepts float16 from version 3. Every other operator uses version 1.
OPERATOR_VERSIONS = {"DEQUANTIZE": 3}


@dataclass(frozen=True)
class GraphTensor:
    index: int
    shape: tuple[int, ...]


def create_table(type_name: str, /, **fields: object) -> object:
    return getattr(schema, f"{type_name}T")(**fields)


class GraphBuilder:
    def __init__(self) -> None:
        # By convention buffer 0 is empty, and every computed tensor refers to it.
        self._buffers = [create_table("Buffer")]
        self._tensors: list[object] = []
        self._operators: list[object] = []
        self._operator_names: list[str] = []

    def add_tensor(
        self, shape: tuple[int, ...], type_name: str = "FLOAT32", buffer_index: int = 0
    ) -> GraphTensor:
        index = len(self._tensors)
        tensor = create_table(
            "Tensor",
            name=f"tensor_{index}",
            shape=list(shape),
            type=getattr(schema.TensorType, type_name),
            buffer=buffer_index,
        )
        self._tensors.append(tensor)
        return GraphTensor(index, shape)

    def add_constant(self, values: Array) -> GraphTensor:
        self._buffers.append(create_table("Buffer", data=np.frombuffer(values.tobytes(), np.uint8)))
        return self.add_tensor(values.shape, values.dtype.name.upper(), len(self._buffers) - 1)

    def add_weights(self, values: Array) -> GraphTensor:
        """Stores `values` as float16, which the runtime expands to float32 once."""
        stored = self.add_constant(values.astype(np.float16))
        return self.add_operator("DEQUANTIZE", [stored], values.shape)

    def add_operator(
        self,
        name: str,
        inputs: list[GraphTensor],
        output_shape: tuple[int, ...],
        options_name: str = "NONE",
        **options: object,
    ) -> GraphTensor:
        if name not in self._operator_names:
            self._operator_names.append(name)
        output = self.add_tensor(output_shape)
        operator = create_table(
            "Operator",
            opcodeIndex=self._operator_names.index(name),
            inputs=[tensor.index for tensor in inputs],
            outputs=[output.index],
            builtinOptionsType=getattr(schema.BuiltinOptions, options_name),
            builtinOptions=None
            if options_name == "NONE"
            else create_table(options_name, **options),
        )
        self._operators.append(operator)
        return output

    def serialize_model(self, graph_input: GraphTensor, graph_output: GraphTensor) -> bytes:
        operator_codes = [
            create_table(
                "OperatorCode",
                builtinCode=getattr(schema.BuiltinOperator, name),
                deprecatedBuiltinCode=getattr(schema.BuiltinOperator, name),
                version=OPERATOR_VERSIONS.get(name, 1),
            )
            for name in self._operator_names
        ]
        subgraph = create_table(
            "SubGraph",
            name="main",
            tensors=self._tensors,
            inputs=[graph_input.index],
            outputs=[graph_output.index],
            operators=self._operators,
        )
        model = schema.ModelT(
            version=SCHEMA_VERSION,
            description="Coatbook wheel sections",
            operatorCodes=operator_codes,
            subgraphs=[subgraph],
            buffers=self._buffers,
        )
        builder = flatbuffers.Builder()
        builder.Finish(model.Pack(builder), file_identifier=b"TFL3")
        return bytes(builder.Output())
