"""The trained linear intent model. `training` writes its weights."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np

from .features import extract_features

MODEL_PATH = Path(__file__).with_name("intent_model.npz")


@dataclass(frozen=True)
class IntentModel:
    labels: list[str]
    vocabulary: list[str]
    feature_rows: dict[str, int]
    weights: np.ndarray
    intercepts: np.ndarray
    training_digest: str

    def predict_probabilities(self, normalized: str) -> dict[str, float]:
        """Return the probability of each label for `normalized`."""
        features = extract_features(normalized)
        names = [name for name in features if name in self.feature_rows]
        values = np.array([features[name] for name in names], dtype=np.float32)
        scores = values @ self.weights[[self.feature_rows[name] for name in names]]
        exponentials = np.exp(scores + self.intercepts)
        return dict(zip(self.labels, (exponentials / exponentials.sum()).tolist(), strict=True))


@cache
def load_model() -> IntentModel:
    """Read the model from `MODEL_PATH`, once per process."""
    with np.load(MODEL_PATH) as arrays:
        return IntentModel(
            labels=arrays["labels"].tolist(),
            vocabulary=arrays["vocabulary"].tolist(),
            feature_rows={name: row for row, name in enumerate(arrays["features"].tolist())},
            weights=arrays["weights"].astype(np.float32),
            intercepts=arrays["intercepts"],
            training_digest=arrays["training_digest"].item(),
        )
