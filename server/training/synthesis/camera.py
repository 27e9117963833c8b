"""Turns a flat sheet into a phone photo: curl, perspective, a desk, shadows, blur and noise."""

from dataclasses import replace
from random import Random

import cv2
import numpy as np

from dueleaf.recognition.text.ink import Array, fit_box
from training.synthesis.sheet import Field, Sheet


def create_texture(random: Random, size: tuple[int, int], cell_counts: tuple[int, int]) -> Array:
    """Return smooth uint8 noise. Both arguments are (width, height)."""
    generator = np.random.default_rng(random.getrandbits(32))
    grid = generator.integers(0, 256, cell_counts[::-1], np.uint8)
    return cv2.resize(grid, size, interpolation=cv2.INTER_CUBIC)


def draw_scene(random: Random, size: tuple[int, int]) -> Array:
    """Return a textured surface with objects on it, and no text."""
    texture = create_texture(
        random, size, (random.choice([3, 12, 200]), random.choice([3, 12, 200]))
    )
    scene = cv2.convertScaleAbs(
        texture, alpha=random.uniform(0, 0.35), beta=random.uniform(15, 170)
    )
    for _ in range(random.choice([0, 0, 8, 40])):
        center = (random.randrange(size[0]), random.randrange(size[1]))
        axes = (random.randint(2, 200), random.randint(2, 90))
        angle, level = random.uniform(0, 180), random.randrange(256)
        cv2.ellipse(scene, center, axes, angle, 0, 360, level, random.choice([-1, -1, 2, 5]))
    return scene


def apply_lighting(random: Random, image: Array) -> Array:
    light = 1 - create_texture(random, (96, 96), (3, 3)) / 255 * random.uniform(0, 0.35)
    if random.random() < 0.65:
        shadow = np.ones((96, 96))
        corners = np.array([[random.randint(-60, 156) for _ in range(2)] for _ in range(3)])
        cv2.fillConvexPoly(shadow, corners.astype(np.int32), random.uniform(0.42, 0.85))
        light *= cv2.GaussianBlur(shadow, (0, 0), random.uniform(0.6, 5))
    gain = cv2.resize((light * 255).astype(np.uint8), (image.shape[1], image.shape[0]))
    return cv2.multiply(image, gain, scale=1 / 255)


def apply_sensor(random: Random, image: Array) -> Array:
    image = cv2.GaussianBlur(image, (5, 5), random.triangular(0.3, 1.2, 0.5))
    noise = np.random.default_rng(random.getrandbits(32)).integers(0, 256, image.shape, np.uint8)
    noise_gain = random.triangular(0, 0.09, 0.02)
    image = cv2.addWeighted(image, 1, noise, noise_gain, -128 * noise_gain)
    _, encoded = cv2.imencode(".jpg", image, [cv2.IMWRITE_JPEG_QUALITY, random.randint(50, 92)])
    return np.asarray(cv2.imdecode(encoded, cv2.IMREAD_GRAYSCALE))


def choose_homography(random: Random, sheet: Sheet) -> tuple[Array, tuple[int, int]]:
    """Return the map from the sheet to the photo, and the photo's (width, height)."""
    corners = np.array([[0, 0], [1, 0], [1, 1], [0, 1]]) * [sheet.width, sheet.height]
    deviation = random.uniform(0, 0.03) * min(sheet.width, sheet.height)
    rotation = cv2.getRotationMatrix2D((0, 0), random.gauss(0, 3.5), random.uniform(0.85, 1.1))
    offsets = np.array([[random.gauss(0, deviation) for _ in range(2)] for _ in range(4)])
    moved = corners @ rotation[:, :2].T + offsets
    margin = random.uniform(0, 60)
    moved += margin - moved.min(axis=0)
    width, height = (moved.max(axis=0) + margin) // 4 * 4
    homography = cv2.getPerspectiveTransform(corners.astype(np.float32), moved.astype(np.float32))
    return homography, (int(width), int(height))


def photograph_sheet(random: Random, sheet: Sheet) -> tuple[Array, list[Field]]:
    """Return a grayscale photo, and the sheet's fields at their positions in it."""
    paper = cv2.convertScaleAbs(cv2.bitwise_not(sheet.darkness), alpha=random.uniform(0.72, 1))
    curl = np.zeros(sheet.width, np.float32)
    if random.random() < 0.25:
        curl += random.uniform(2, 12) * np.sin(
            np.linspace(0, 3.5, sheet.width) + random.uniform(0, 6)
        )
        rows, columns = np.mgrid[: sheet.height, : sheet.width].astype(np.float32)
        paper = cv2.remap(paper, columns, rows - curl, cv2.INTER_LINEAR, None, cv2.BORDER_REPLICATE)
    homography, size = choose_homography(random, sheet)
    photo = draw_scene(random, size)
    if random.random() < 0.2:
        photo[:] = paper.max()
    cv2.warpPerspective(paper, homography, size, photo, borderMode=cv2.BORDER_TRANSPARENT)
    fields = []
    for field in sheet.fields:
        corners = field.box.get_corners()
        corners[:, 1] += curl[corners[:, 0].astype(int).clip(0, sheet.width - 1)]
        corners = cv2.perspectiveTransform(corners[np.newaxis], homography)[0]
        fields.append(replace(field, box=fit_box(corners)))
    return apply_sensor(random, apply_lighting(random, photo)), fields
