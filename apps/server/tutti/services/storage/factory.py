from tutti.core.storage_settings import S3Settings, StorageSettings
from tutti.services.storage.base import Storage
from tutti.services.storage.disk import DiskStorage
from tutti.services.storage.s3 import S3Storage


def create_storage(settings: StorageSettings) -> Storage:
    backend = settings.get_backend()
    return S3Storage(backend) if isinstance(backend, S3Settings) else DiskStorage(backend)
