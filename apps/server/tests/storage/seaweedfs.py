"""Runs SeaweedFS on loopback as a real S3 server."""

import json
from contextlib import contextmanager

from obstore.store import S3Store
from tenacity import retry, stop_after_delay, wait_fixed

from dev.processes import LOOPBACK, START_TIMEOUT_SECONDS, find_free_port, run_process
from tutti.core.storage_settings import S3Settings

BUCKET = "tutti-test"
CREDENTIALS = {"access_key_id": "test-access-key", "secret_access_key": "test-secret-key"}
PORT_OPTIONS = [
    f"-{component}.{option}"
    for component in ("s3", "master", "volume", "filer")
    for option in ("port", "port.grpc")
]


@contextmanager
def run_seaweedfs(data_directory):
    ports = {option: find_free_port() for option in PORT_OPTIONS}
    config_path = data_directory / "s3.json"
    write_identity_config(config_path)
    command = [
        *("weed", "server", f"-dir={data_directory}", f"-ip={LOOPBACK}", f"-ip.bind={LOOPBACK}"),
        *("-master.peers=none", "-master.telemetry=false", "-master.volumeSizeLimitMB=64"),
        *("-volume.max=20", "-volume.minFreeSpace=0"),
        *("-s3", f"-s3.config={config_path}", "-s3.port.iceberg=0"),
        *(f"{option}={port}" for option, port in ports.items()),
    ]
    endpoint_url = f"http://{LOOPBACK}:{ports['-s3.port']}"
    with run_process(command):
        wait_until_writable(endpoint_url)
        yield S3Settings(endpoint_url=endpoint_url, bucket=BUCKET, **CREDENTIALS)


def write_identity_config(path):
    credential = {
        "accessKey": CREDENTIALS["access_key_id"],
        "secretKey": CREDENTIALS["secret_access_key"],
    }
    identity = {"name": "tutti", "credentials": [credential], "actions": ["Admin"]}
    path.write_text(json.dumps({"identities": [identity]}))


@retry(stop=stop_after_delay(START_TIMEOUT_SECONDS), wait=wait_fixed(0.2), reraise=True)
def wait_until_writable(endpoint_url):
    """SeaweedFS creates the bucket on an administrator's first write."""
    store = S3Store(
        BUCKET,
        endpoint=endpoint_url,
        client_options={"allow_http": True},
        retry_config={"max_retries": 0},
        **CREDENTIALS,
    )
    store.put("startup-check", b"ready")
