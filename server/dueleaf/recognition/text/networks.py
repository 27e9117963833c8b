"""Runs the committed ONNX networks."""

import os
from functools import cache
from pathlib import Path
from typing import Literal

import numpy as np

from dueleaf.recognition.text.ink import Array

# onnxruntime reads this variable while it is imported.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"
import onnxruntime

WEIGHTS_DIRECTORY = Path(__file__).parent.parent / "weights"


@cache
def _load_session(name: str) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    # Photos are read in parallel by processes; a thread pool in each would only spin.
    options.intra_op_num_threads = 1
    # The arena would keep the memory of the largest photo for the life of the process.
    options.enable_cpu_mem_arena = False
    path = WEIGHTS_DIRECTORY / f"{name}.onnx"
    return onnxruntime.InferenceSession(path, options, providers=["CPUExecutionProvider"])


def run_network(name: Literal["detector", "reader", "number_reader"], ink: Array) -> list[Array]:
    batch = ink[np.newaxis, np.newaxis].astype(np.float32) / 255
    return [output[0] for output in _load_session(name).run(None, {"ink": batch})]
