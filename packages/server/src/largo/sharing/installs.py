"""The server's name for an install. The installId itself is never stored or passed on."""

import hashlib
from uuid import UUID

from sqlalchemy.orm import Session

from largo.db.locks import lock_transaction


def hash_install_id(install_id: UUID) -> bytes:
    return hashlib.sha256(str(install_id).encode()).digest()


def lock_install(session: Session, install_id: UUID) -> bytes:
    """Return the install's hash. Its inserts and its deletion request run one at a time."""
    install_hash = hash_install_id(install_id)
    lock_transaction(session, install_hash)
    return install_hash
