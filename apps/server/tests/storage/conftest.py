import os
import shutil

import pytest

from tests.storage.seaweedfs import run_seaweedfs
from tutti.services.storage.disk import DiskStorage
from tutti.services.storage.s3 import S3Storage

# CI always runs the S3 tests, so a missing `weed` fails there instead of omitting them.
BACKEND_NAMES = ["disk", "s3"] if shutil.which("weed") or os.environ.get("CI") else ["disk"]


@pytest.fixture(scope="package")
def s3_settings(tmp_path_factory):
    with run_seaweedfs(tmp_path_factory.mktemp("s3")) as settings:
        yield settings


@pytest.fixture(params=BACKEND_NAMES)
async def storage(request, tmp_path):
    if request.param == "disk":
        return DiskStorage(tmp_path)
    storage = S3Storage(request.getfixturevalue("s3_settings"))
    await storage.delete_directory("files")
    return storage
