import pytest

from app.sync.limits import MAX_PUSH_CHANGE_COUNT, MAX_PUSH_STORED_BYTES, MAX_RECORD_BYTES
from tests.support.builders import build_change, build_sized_data
from tests.support.client import get_error, get_field_errors
from tests.support.concurrency import run_concurrently


def get_outcomes(response):
    return [(result["status"], result["revision"]) for result in response.json()["results"]]


def list_records(user):
    return user.pull_records().json()["records"]


def test_results_are_in_request_order_with_consecutive_revisions(user):
    response = user.push_changes(build_change(id="b"), build_change(kind="rate_set", id="a"))

    assert response.json()["results"] == [
        {"kind": "quote", "id": "b", "status": "applied", "revision": 1, "record": None},
        {"kind": "rate_set", "id": "a", "status": "applied", "revision": 2, "record": None},
    ]


def test_change_based_on_the_stored_revision_replaces_the_record(user):
    user.push_changes(build_change(id="a"))

    user.push_changes(
        build_change(id="a", changeId="edit", baseRevision=1, schemaVersion=2, data={"total": 5})
    )

    assert list_records(user) == [
        {
            "kind": "quote",
            "id": "a",
            "revision": 2,
            "changeId": "edit",
            "schemaVersion": 2,
            "deleted": False,
            "data": {"total": 5},
        }
    ]


@pytest.mark.parametrize("base_revision", [0, 2])
def test_other_base_revision_conflicts_and_returns_the_stored_record(user, base_revision):
    user.push_changes(build_change(id="a"))
    [stored] = list_records(user)

    response = user.push_changes(build_change(id="a", baseRevision=base_revision, data={}))

    assert response.json()["results"] == [
        {"kind": "quote", "id": "a", "status": "conflict", "revision": 1, "record": stored}
    ]
    assert list_records(user) == [stored]


def test_conflict_does_not_block_the_rest_of_the_batch(user):
    user.push_changes(build_change(id="a"))

    response = user.push_changes(build_change(id="a"), build_change(id="b"))

    assert get_outcomes(response) == [("conflict", 1), ("applied", 2)]


def test_repeated_push_returns_the_stored_revision(user):
    change = build_change()
    user.push_changes(change)

    assert get_outcomes(user.push_changes(change)) == [("applied", 1)]
    assert user.pull_records().json()["latestRevision"] == 1


def test_unknown_record_is_applied_whatever_its_base_revision(user):
    assert get_outcomes(user.push_changes(build_change(baseRevision=41))) == [("applied", 1)]


def test_changes_to_one_record_in_one_batch_apply_in_order(user):
    response = user.push_changes(
        build_change(id="a"), build_change(id="a", baseRevision=1), build_change(id="a")
    )

    assert get_outcomes(response) == [("applied", 1), ("applied", 2), ("conflict", 2)]


def test_same_id_in_two_kinds_is_two_records(user):
    user.push_changes(build_change(id="a"), build_change(kind="future-kind", id="a"))

    assert [record["kind"] for record in list_records(user)] == ["quote", "future-kind"]


def test_one_of_several_concurrent_edits_is_applied(user):
    user.push_changes(build_change(id="a"))

    outcomes = run_concurrently(
        lambda _: get_outcomes(user.push_changes(build_change(id="a", baseRevision=1)))[0], 6
    )

    assert sorted(outcomes) == [("applied", 2)] + [("conflict", 2)] * 5


def test_tombstone_keeps_its_data(user):
    user.push_changes(build_change(deleted=True, data={"number": "Q-0003"}))

    [record] = list_records(user)
    assert (record["deleted"], record["data"]) == (True, {"number": "Q-0003"})


@pytest.mark.parametrize(
    "value",
    ["a\0b", "\ud83d", "\\\ud83d", 'B&M 18" \\u0000', "王伟 🛞\u2028", 2**70, 0.1, [None, {}]],
    ids=ascii,
)
def test_data_round_trips(user, value):
    data = {"value": value, str(value): "as a key"}

    user.push_changes(build_change(data=data))

    assert list_records(user)[0]["data"] == data


def test_another_account_cannot_change_a_record(user, other_user):
    user.push_changes(build_change(id="a"))
    expected_records = list_records(user)

    other_user.push_changes(build_change(id="a", baseRevision=1, deleted=True)).raise_for_status()

    assert list_records(user) == expected_records


def test_another_account_cannot_read_a_record_through_a_conflict(user, other_user):
    user.push_changes(build_change(id="a"))

    assert get_outcomes(other_user.push_changes(build_change(id="a"))) == [("applied", 1)]


@pytest.mark.parametrize("change_count", [0, MAX_PUSH_CHANGE_COUNT])
def test_batch_within_the_limit_is_stored(user, change_count):
    user.push_changes(*(build_change() for _ in range(change_count))).raise_for_status()

    assert len(list_records(user)) == change_count


def test_batch_over_the_limit_is_rejected(user):
    changes = [build_change() for _ in range(MAX_PUSH_CHANGE_COUNT + 1)]

    assert get_field_errors(user.push_changes(*changes)).keys() == {"changes"}


def test_record_at_the_size_limit_is_accepted(user):
    change = build_change(data=build_sized_data(MAX_RECORD_BYTES))

    assert get_outcomes(user.push_changes(change)) == [("applied", 1)]


def test_record_over_the_size_limit_is_rejected(user):
    change = build_change(data=build_sized_data(MAX_RECORD_BYTES + 1))

    assert get_error(user.push_changes(change)) == (413, "payload_too_large")


def test_request_over_the_size_limit_is_rejected(user):
    changes = [build_change(data=build_sized_data(MAX_RECORD_BYTES)) for _ in range(16)]

    assert get_error(user.push_changes(*changes)) == (413, "payload_too_large")


def test_batch_that_conflicts_with_too_much_stored_data_is_rejected(user):
    record_ids = [str(index) for index in range(MAX_PUSH_STORED_BYTES // MAX_RECORD_BYTES + 1)]
    for record_id in record_ids:
        user.push_changes(build_change(id=record_id, data=build_sized_data(MAX_RECORD_BYTES)))

    response = user.push_changes(*(build_change(id=record_id) for record_id in record_ids))

    assert get_error(response) == (413, "payload_too_large")


def test_batch_over_the_quota_stores_nothing(start_api):
    user = start_api(record_quota_bytes=5000).create_user()

    response = user.push_changes(build_change(), build_change(data=build_sized_data(5000)))

    assert get_error(response) == (413, "quota_exceeded")
    assert list_records(user) == []


def test_replaced_version_is_not_charged_to_the_quota(start_api):
    user = start_api(record_quota_bytes=5000).create_user()
    user.push_changes(build_change(id="a", data=build_sized_data(4000)))

    response = user.push_changes(build_change(id="a", baseRevision=1, data=build_sized_data(4001)))

    assert get_outcomes(response) == [("applied", 2)]


def test_account_over_its_quota_can_shrink(user, start_api):
    user.push_changes(build_change(id="a", data=build_sized_data(9000)))
    session = start_api(record_quota_bytes=5000).create_session(user.email)

    change = build_change(id="a", baseRevision=1, data=build_sized_data(8000))

    assert get_outcomes(session.push_changes(change)) == [("applied", 2)]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("kind", "Quote"),
        ("id", ""),
        ("id", "a" * 65),
        ("id", "a\0"),
        ("changeId", None),
        ("baseRevision", -1),
        ("baseRevision", "1"),
        ("schemaVersion", 2**31),
        ("deleted", "no"),
        ("data", []),
        ("data", {"total": float("nan")}),
    ],
    ids=ascii,
)
def test_invalid_change_names_the_field(user, field, value):
    response = user.push_changes(build_change(**{field: value}))

    assert get_field_errors(response).keys() == {f"changes.0.{field}"}
