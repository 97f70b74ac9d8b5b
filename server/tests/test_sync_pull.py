from concurrent.futures import ThreadPoolExecutor

from app.sync.limits import MAX_PAGE_BYTES, MAX_RECORD_BYTES
from tests.support.builders import build_change, build_sized_data


def get_ids(page):
    return [record["id"] for record in page["records"]]


def test_new_account_has_an_empty_page(user):
    assert user.pull_records().json() == {
        "records": [],
        "cursor": 0,
        "hasMore": False,
        "remainingCount": 0,
        "latestRevision": 0,
        "epoch": 0,
    }


def test_page_reports_the_configured_epoch(start_api):
    user = start_api(sync_epoch=2).create_user()

    assert user.pull_records().json()["epoch"] == 2


def test_page_reports_what_remains(user):
    user.push_changes(*(build_change() for _ in range(5)))

    page = user.pull_records(limit=2).json()

    assert (page["cursor"], page["hasMore"]) == (2, True)
    assert (page["remainingCount"], page["latestRevision"]) == (3, 5)


def test_pull_continues_after_the_cursor(user):
    user.push_changes(*(build_change(id=record_id) for record_id in "abcd"))

    page = user.pull_records(cursor=2, limit=2).json()

    assert (get_ids(page), page["hasMore"]) == (["c", "d"], False)


def test_edited_record_appears_once_at_its_new_revision(user):
    user.push_changes(build_change(id="a"), build_change(id="b"))
    user.push_changes(build_change(id="a", baseRevision=1))

    assert get_ids(user.pull_records().json()) == ["b", "a"]


def test_latest_revision_reveals_a_cursor_that_is_ahead_of_the_server(user):
    user.push_changes(build_change())

    page = user.pull_records(cursor=9).json()

    assert (page["cursor"], page["latestRevision"]) == (9, 1)


def test_page_is_bounded_in_bytes(user):
    user.push_changes(*(build_change(data=build_sized_data(MAX_RECORD_BYTES)) for _ in range(10)))

    response = user.pull_records()

    assert len(response.content) <= MAX_PAGE_BYTES
    assert (len(response.json()["records"]), response.json()["remainingCount"]) == (7, 3)


def test_another_account_pulls_none_of_the_records(user, other_user):
    user.push_changes(build_change()).raise_for_status()

    page = other_user.pull_records().json()

    assert (page["records"], page["remainingCount"], page["latestRevision"]) == ([], 0, 0)


def test_cursor_skips_no_concurrent_write(user):
    # Batches of different sizes would commit out of order without the account lock.
    batches = [[build_change() for _ in range(size)] for size in [40, 1, 1] * 12]
    revisions = []
    cursor = 0

    with ThreadPoolExecutor(4) as executor:
        pushes = [executor.submit(user.push_changes, *batch) for batch in batches]
        is_finished = False
        while not is_finished:
            were_pushes_done = all(push.done() for push in pushes)
            page = user.pull_records(cursor=cursor).json()
            revisions += [record["revision"] for record in page["records"]]
            cursor = page["cursor"]
            is_finished = were_pushes_done and not page["hasMore"]

    assert revisions == list(range(1, sum(map(len, batches)) + 1))
