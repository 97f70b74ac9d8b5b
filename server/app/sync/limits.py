from app.core.units import KIB, MIB

MAX_PUSH_CHANGE_COUNT = 200
MAX_PUSH_REQUEST_BYTES = 8 * MIB
# Bounds the memory of a small push whose conflicts would return large stored records.
MAX_PUSH_STORED_BYTES = 32 * MIB
MAX_RECORD_BYTES = 512 * KIB
# Added to each record's size, so that the quota also bounds the number of empty records.
RECORD_OVERHEAD_BYTES = 256

DEFAULT_PAGE_RECORD_COUNT = 500
MAX_PAGE_RECORD_COUNT = 1000
MAX_PAGE_BYTES = 4 * MIB
