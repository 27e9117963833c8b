"""Runs the committed ONNX networks."""

import os
from functools import cache
from pathlib import Path
from typing import Any, Literal

import numpy as np
from numpy.typing import NDArray

# onnxruntime reads this variable while it is imported.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"
import onnxruntime

WEIGHTS_DIRECTORY = Path(__file__).parent / "weights"

NetworkName = Literal["detector", "reader", "number_reader", "phone_network"]


@cache
def _load_session(name: str) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    # Files are read in parallel by processes; a thread pool in each would only spin.
    options.intra_op_num_threads = 1
    # The arena would keep the memory of the largest photo for the life of the process.
    options.enable_cpu_mem_arena = False
    path = WEIGHTS_DIRECTORY / f"{name}.onnx"
    return onnxruntime.InferenceSession(path, options, providers=["CPUExecutionProvider"])


def run_network(name: NetworkName, values: NDArray[Any]) -> list[NDArray[Any]]:
    """Return the outputs for one two-dimensional input: an image or a spectrogram."""
    session = _load_session(name)
    batch = values[np.newaxis, np.newaxis].astype(np.float32)
    return [output[0] for output in session.run(None, {session.get_inputs()[0].name: batch})]
