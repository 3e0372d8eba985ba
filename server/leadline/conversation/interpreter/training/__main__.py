"""Fits the intent model to the examples and writes its weights."""

import numpy as np
from sklearn.feature_extraction import DictVectorizer
from sklearn.linear_model import LogisticRegression

from ..features import extract_features
from ..model import MODEL_PATH
from .corpus import build_examples, compute_digest

INVERSE_REGULARIZATION = 20
# Features whose weights are all below this magnitude are dropped to keep the file small.
MIN_WEIGHT = 0.15


def train_model() -> None:
    examples = build_examples()
    texts, intents = zip(*examples, strict=True)
    vectorizer = DictVectorizer()
    matrix = vectorizer.fit_transform(extract_features(text) for text in texts)
    classifier = LogisticRegression(C=INVERSE_REGULARIZATION, max_iter=500)
    classifier.fit(matrix, intents)
    is_kept = np.abs(classifier.coef_).max(axis=0) >= MIN_WEIGHT
    np.savez_compressed(
        MODEL_PATH,
        labels=classifier.classes_,
        vocabulary=sorted({word for text in texts for word in text.split()}),
        features=vectorizer.get_feature_names_out()[is_kept].astype(str),
        weights=classifier.coef_.T[is_kept].astype(np.float16),
        intercepts=classifier.intercept_,
        training_digest=compute_digest(examples),
    )
    print(f"Wrote {is_kept.sum()} features from {len(examples)} examples to {MODEL_PATH}")


if __name__ == "__main__":
    train_model()
