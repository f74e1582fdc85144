"""Returns the memory of a replaced snapshot to the operating system."""

import ctypes
import gc
import platform


def release_free_memory() -> None:
    gc.collect()
    # glibc keeps freed arrays of up to 32 MB in its heap, which is most of a dataset.
    libc_name, _ = platform.libc_ver()
    if libc_name == "glibc":
        ctypes.CDLL(None).malloc_trim(0)
