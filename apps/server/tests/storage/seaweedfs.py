"""Runs SeaweedFS on loopback as a real S3 server."""

import json
import socket
import subprocess
from contextlib import ExitStack, contextmanager

from obstore.store import S3Store
from tenacity import retry, stop_after_delay, wait_fixed

from tutti.core.storage_settings import S3Settings

BUCKET = "tutti-test"
CREDENTIALS = {"access_key_id": "test-access-key", "secret_access_key": "test-secret-key"}
STARTUP_TIMEOUT_SECONDS = 90
PORT_OPTIONS = [
    f"-{component}.{option}"
    for component in ("s3", "master", "volume", "filer")
    for option in ("port", "port.grpc")
]


@contextmanager
def run_seaweedfs(data_directory):
    ports = dict(zip(PORT_OPTIONS, find_free_ports(len(PORT_OPTIONS)), strict=True))
    write_identity_config(data_directory / "s3.json")
    command = [
        *("weed", "server", "-dir=.", "-ip=127.0.0.1", "-ip.bind=127.0.0.1"),
        *("-master.peers=none", "-master.telemetry=false"),
        *("-master.volumeSizeLimitMB=64", "-volume.max=20", "-volume.minFreeSpace=0"),
        *("-s3", "-s3.config=s3.json", "-s3.port.iceberg=0"),
        *("-s3.localSocket=s3.sock", "-filer.localSocket=filer.sock"),
        *(f"{option}={port}" for option, port in ports.items()),
    ]
    endpoint_url = f"http://127.0.0.1:{ports['-s3.port']}"
    with subprocess.Popen(command, cwd=data_directory) as process:
        try:
            wait_until_writable(endpoint_url)
            yield S3Settings(endpoint_url=endpoint_url, bucket=BUCKET, **CREDENTIALS)
        finally:
            process.kill()


def find_free_ports(port_count):
    with ExitStack() as stack:
        listeners = [
            stack.enter_context(socket.create_server(("127.0.0.1", 0))) for _ in range(port_count)
        ]
        return [listener.getsockname()[1] for listener in listeners]


def write_identity_config(path):
    credential = {
        "accessKey": CREDENTIALS["access_key_id"],
        "secretKey": CREDENTIALS["secret_access_key"],
    }
    identity = {"name": "tutti", "credentials": [credential], "actions": ["Admin"]}
    path.write_text(json.dumps({"identities": [identity]}))


@retry(stop=stop_after_delay(STARTUP_TIMEOUT_SECONDS), wait=wait_fixed(0.2), reraise=True)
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
