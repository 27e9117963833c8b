from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData

from dueleaf.core.models import Base


def load_metadata() -> MetaData:
    """Import every domain's `models.py`, and return the metadata of all tables."""
    for path in sorted(Path(__file__).parent.glob("*/models.py")):
        import_module(f"dueleaf.{path.parent.name}.models")
    return Base.metadata
