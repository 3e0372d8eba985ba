"""Writes a tiny llama-architecture GGUF file with random weights."""

import gguf
import numpy as np

EMBEDDING_LENGTH = 32
FEED_FORWARD_LENGTH = 64
CONTEXT_LENGTH = 8192
SPECIAL_TOKENS = {
    "<unk>": gguf.TokenType.UNKNOWN,
    "<s>": gguf.TokenType.CONTROL,
    "</s>": gguf.TokenType.CONTROL,
}
BYTE_COUNT = 256
VOCABULARY_SIZE = len(SPECIAL_TOKENS) + BYTE_COUNT
# Random weights would otherwise emit invalid UTF-8, endless whitespace or an early end.
BANNED_TOKEN_IDS = [
    *range(len(SPECIAL_TOKENS)),
    *(len(SPECIAL_TOKENS) + byte for byte in range(BYTE_COUNT) if not 33 <= byte < 127),
]
MATRIX_SHAPES = {
    "token_embd": (VOCABULARY_SIZE, EMBEDDING_LENGTH),
    "output": (VOCABULARY_SIZE, EMBEDDING_LENGTH),
    "blk.0.attn_q": (EMBEDDING_LENGTH, EMBEDDING_LENGTH),
    "blk.0.attn_k": (EMBEDDING_LENGTH, EMBEDDING_LENGTH),
    "blk.0.attn_v": (EMBEDDING_LENGTH, EMBEDDING_LENGTH),
    "blk.0.attn_output": (EMBEDDING_LENGTH, EMBEDDING_LENGTH),
    "blk.0.ffn_gate": (FEED_FORWARD_LENGTH, EMBEDDING_LENGTH),
    "blk.0.ffn_up": (FEED_FORWARD_LENGTH, EMBEDDING_LENGTH),
    "blk.0.ffn_down": (EMBEDDING_LENGTH, FEED_FORWARD_LENGTH),
}


def write_model(path):
    writer = gguf.GGUFWriter(path, "llama")
    writer.add_context_length(CONTEXT_LENGTH)
    writer.add_embedding_length(EMBEDDING_LENGTH)
    writer.add_feed_forward_length(FEED_FORWARD_LENGTH)
    writer.add_block_count(1)
    writer.add_head_count(1)
    writer.add_layer_norm_rms_eps(1e-5)
    writer.add_tokenizer_model("llama")
    writer.add_add_space_prefix(False)
    writer.add_token_list([*SPECIAL_TOKENS, *(f"<0x{byte:02X}>" for byte in range(BYTE_COUNT))])
    writer.add_token_types([*SPECIAL_TOKENS.values(), *[gguf.TokenType.BYTE] * BYTE_COUNT])
    writer.add_token_scores([0.0] * VOCABULARY_SIZE)

    generator = np.random.default_rng(0)
    matrices = {name: generator.normal(0, 0.2, shape) for name, shape in MATRIX_SHAPES.items()}
    # Dimension 0 is a large constant, so its output weight acts as a bias on each logit.
    matrices["token_embd"][:, 0] = 10
    matrices["output"][:, 0] = 0
    matrices["output"][BANNED_TOKEN_IDS, 0] = -10
    for name, matrix in matrices.items():
        writer.add_tensor(f"{name}.weight", matrix.astype(np.float32))
    for name in ("output_norm", "blk.0.attn_norm", "blk.0.ffn_norm"):
        writer.add_tensor(f"{name}.weight", np.ones(EMBEDDING_LENGTH, np.float32))

    writer.write_header_to_file()
    writer.write_kv_data_to_file()
    writer.write_tensors_to_file()
    writer.close()
