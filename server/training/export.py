"""Export a checkpoint as the ONNX file that the server loads."""

import argparse
from pathlib import Path

import torch

from dueleaf.recognition.text.ink import CROP_HEIGHT
from dueleaf.recognition.text.networks import WEIGHTS_DIRECTORY
from training.networks import NETWORKS

DYNAMIC_AXES = {"reader": {3: "width"}, "detector": {2: "height", 3: "width"}}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=NETWORKS)
    parser.add_argument("--checkpoint", type=Path, required=True)
    arguments = parser.parse_args()
    network = NETWORKS[arguments.network]().eval()
    network.load_state_dict(torch.load(arguments.checkpoint))
    # The dynamo exporter would record this machine's source paths in the file.
    torch.onnx.export(
        network,
        (torch.zeros(1, 1, CROP_HEIGHT, 128),),
        WEIGHTS_DIRECTORY / f"{arguments.network}.onnx",
        input_names=["ink"],
        dynamic_axes={"ink": DYNAMIC_AXES[arguments.network]},
        dynamo=False,
    )


if __name__ == "__main__":
    main()
