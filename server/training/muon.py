"""The Muon optimizer, which needs fewer samples than AdamW to reach the same loss.

`torch.optim.Muon` refuses convolution kernels, and computes in bfloat16, which most CPUs emulate.
"""

import torch
from torch import Tensor

MOMENTUM = 0.9
WEIGHT_DECAY = 0.05
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.775, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 4


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    if matrix.shape[0] > matrix.shape[1]:
        return orthogonalize_matrix(matrix.T).T
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        gram = matrix @ matrix.T
        matrix = linear * matrix + (cubic * gram + quintic * gram @ gram) @ matrix
    return matrix


class Muon:
    def __init__(self, parameters: list[Tensor]) -> None:
        self.velocities = {parameter: torch.zeros_like(parameter) for parameter in parameters}

    def update_parameters(self, learning_rate: float) -> None:
        for parameter, velocity in self.velocities.items():
            velocity.mul_(MOMENTUM).add_(parameter.grad)
            update = orthogonalize_matrix((parameter.grad + MOMENTUM * velocity).flatten(1))
            # This factor gives the update the magnitude of AdamW's, so both take one rate.
            update *= 0.2 * max(update.shape) ** 0.5
            parameter.data.mul_(1 - learning_rate * WEIGHT_DECAY)
            parameter.data.sub_(update.reshape(parameter.shape), alpha=learning_rate)
