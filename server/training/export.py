"""Export a checkpoint as the ONNX file that the server loads."""

import argparse
from pathlib import Path

import onnx
import torch
from onnx import helper, numpy_helper

from dueleaf.recognition.networks import WEIGHTS_DIRECTORY
from dueleaf.recognition.speech.phone_network import BAND_COUNT
from dueleaf.recognition.text.ink import CROP_HEIGHT
from training.networks import NETWORKS

# The name of each network's input, an example of its size, and its axes of variable length.
INPUTS = {
    "reader": ("ink", (CROP_HEIGHT, 128), {3: "width"}),
    "number_reader": ("ink", (CROP_HEIGHT, 128), {3: "width"}),
    "detector": ("ink", (CROP_HEIGHT, 128), {2: "height", 3: "width"}),
    "phone_network": ("spectrogram", (120, BAND_COUNT), {2: "time"}),
}


def halve_weights(model: onnx.ModelProto) -> None:
    """Store the weights as float16. The runtime casts them back once, when it loads the file."""
    for tensor in model.graph.initializer:
        if tensor.data_type == onnx.TensorProto.FLOAT:
            name, stored_name = tensor.name, f"{tensor.name}.float16"
            tensor.CopyFrom(
                numpy_helper.from_array(
                    numpy_helper.to_array(tensor).astype("float16"), stored_name
                )
            )
            model.graph.node.insert(
                0, helper.make_node("Cast", [stored_name], [name], to=onnx.TensorProto.FLOAT)
            )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=NETWORKS)
    parser.add_argument("--checkpoint", type=Path, required=True)
    arguments = parser.parse_args()
    network = NETWORKS[arguments.network]().eval()
    network.load_state_dict(torch.load(arguments.checkpoint))
    path = WEIGHTS_DIRECTORY / f"{arguments.network}.onnx"
    name, size, axes = INPUTS[arguments.network]
    inputs = (torch.zeros(1, 1, *size),)
    # The dynamo exporter would record the paths of the source files in the model.
    torch.onnx.export(
        network, inputs, path, input_names=[name], dynamic_axes={name: axes}, dynamo=False
    )
    model = onnx.load(path)
    halve_weights(model)
    onnx.save(model, path)


if __name__ == "__main__":
    main()
