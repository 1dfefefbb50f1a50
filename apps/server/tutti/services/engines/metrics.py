"""Prometheus metrics. The `engine` label is an engine's name or `combiner`."""

from prometheus_client import Counter, Histogram

COMBINER_LABEL = "combiner"

ENGINE_LATENCY = Histogram(
    "tutti_engine_latency_seconds",
    "Duration of a successful vendor call, including its retries.",
    ["engine"],
    buckets=(0.1, 0.25, 0.5, 1, 2, 4, 8, 16, 32, 64),
)
ENGINE_ERRORS = Counter(
    "tutti_engine_errors", "Vendor calls that failed after their retries.", ["engine", "category"]
)
ENGINE_CHARACTERS = Counter(
    "tutti_engine_characters", "Source characters sent to a vendor, per attempt.", ["engine"]
)
REJECTED_OUTPUTS = Counter(
    "tutti_rejected_outputs", "AI outputs that failed validation.", ["engine", "fault"]
)
COMBINED_RESULTS = Counter(
    "tutti_combined_results",
    "Results of Combined mode by outcome: combined, fallback or failed.",
    ["outcome"],
)
