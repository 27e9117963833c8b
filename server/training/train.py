"""Train one network on generated shards. An existing checkpoint is resumed."""

import argparse
import pickle
from collections.abc import Callable, Iterator
from pathlib import Path
from random import Random
from statistics import mean

import cv2
import torch
from torch import Tensor, nn

from training.losses import (
    iterate_detector_losses,
    iterate_number_reader_losses,
    iterate_reader_losses,
)
from training.muon import Muon
from training.networks import NETWORKS
from training.speech.losses import iterate_phone_network_losses

WARMUP_STEP_COUNT = 50
CHECKPOINT_INTERVAL = 250
SHARD_PATTERNS = {
    "reader": "pages-*.crops",
    "number_reader": "*.crops",
    "detector": "*.patches",
    "phone_network": "*.clips",
}
EPOCH_ITERATORS: dict[str, Callable[..., Iterator[Tensor]]] = {
    "reader": iterate_reader_losses,
    "number_reader": iterate_number_reader_losses,
    "detector": iterate_detector_losses,
    "phone_network": iterate_phone_network_losses,
}


def iterate_losses(
    random: Random, network: nn.Module, arguments: argparse.Namespace
) -> Iterator[Tensor]:
    """Each epoch lists the shards again, so training can start while they are being generated."""
    while paths := sorted(arguments.shards_directory.glob(SHARD_PATTERNS[arguments.network])):
        samples = [sample for path in paths for sample in pickle.loads(path.read_bytes())]
        yield from EPOCH_ITERATORS[arguments.network](random, network, samples)
    raise FileNotFoundError(f"shards_directory={arguments.shards_directory} holds no shards")


def train_network(process_index: int, network: nn.Module, arguments: argparse.Namespace) -> None:
    """All processes update the same weights, without a lock. That scales better than threads."""
    cv2.setNumThreads(1)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    random = Random(arguments.seed + process_index)
    muon = Muon([parameter for parameter in network.parameters() if parameter.ndim > 1])
    adam = torch.optim.Adam(
        [parameter for parameter in network.parameters() if parameter.ndim == 1]
    )
    first_rate, last_rate = arguments.learning_rates
    recent_losses = []
    steps = range(1, arguments.step_count + 1)
    for step, loss in zip(steps, iterate_losses(random, network, arguments), strict=False):
        rate = first_rate + (last_rate - first_rate) * step / arguments.step_count
        rate *= min(1, step / WARMUP_STEP_COUNT)
        adam.param_groups[0]["lr"] = rate
        network.zero_grad()
        loss.backward()
        nn.utils.clip_grad_norm_(network.parameters(), 2)
        adam.step()
        muon.update_parameters(rate)
        recent_losses.append(loss.item())
        if process_index == 0 and (step % CHECKPOINT_INTERVAL == 0 or step == arguments.step_count):
            print(f"step={step} loss={mean(recent_losses):.4f}", flush=True)
            torch.save(network.state_dict(), arguments.checkpoint)
            recent_losses.clear()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=NETWORKS)
    parser.add_argument("--shards-directory", type=Path, required=True)
    parser.add_argument("--checkpoint", type=Path, required=True)
    parser.add_argument("--step-count", type=int, required=True, help="of each process")
    parser.add_argument(
        "--learning-rates", type=float, nargs=2, default=[0.003, 0], metavar=("FIRST", "LAST")
    )
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--process-count", type=int, default=1)
    arguments = parser.parse_args()
    torch.manual_seed(arguments.seed)
    network = NETWORKS[arguments.network]().to(memory_format=torch.channels_last)
    if arguments.checkpoint.exists():
        network.load_state_dict(torch.load(arguments.checkpoint))
    torch.multiprocessing.spawn(
        train_network, (network.share_memory(), arguments), arguments.process_count
    )


if __name__ == "__main__":
    main()
