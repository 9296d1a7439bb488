from tests.support.builders import build_playlist


def test_deletion_leaves_no_row(device, database):
    device.push(build_playlist())

    assert device.request("DELETE", "/account").status_code == 204
    assert (
        database.execute(
            """SELECT 'user' FROM users WHERE id = %(id)s
            UNION SELECT 'session' FROM device_sessions WHERE user_id = %(id)s
            UNION SELECT 'record' FROM records WHERE user_id = %(id)s""",
            {"id": device.user_id},
        ).fetchall()
        == []
    )


def test_deletion_signs_out_every_device(device, sign_in):
    second_device = sign_in(device.email)

    device.request("DELETE", "/account")

    assert [device.pull().status_code, second_device.pull().status_code] == [401, 401]


def test_the_address_can_start_a_new_account(device, sign_in):
    device.request("DELETE", "/account")

    assert sign_in(device.email).user_id != device.user_id
