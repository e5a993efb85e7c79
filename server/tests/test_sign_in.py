from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta

import pytest
from sqlalchemy import select, update

from replydeck.accounts.models import Company
from replydeck.auth.links import create_sign_in_token
from replydeck.auth.models import SignInToken
from replydeck.auth.tasks import send_sign_in_email
from replydeck.clock import get_current_time
from replydeck.extensions import db
from tests.fakes.mailer import extract_link, extract_token

ANDROID_USER_AGENT = "Mozilla/5.0 (Linux; Android 10; K) Chrome/140.0.0.0 Mobile Safari/537.36"


def request_link(client, email, **options):
    return client.post("/auth/link", json={"email": email}, **options)


def verify_token(client, token):
    return client.post("/auth/verify", json={"token": token})


@pytest.fixture
def token(client, member, mailer):
    request_link(client, member.email)
    return extract_token(mailer.emails[-1].text)


def test_member_receives_an_https_link(client, member, mailer):
    assert request_link(client, member.email).status_code == 204

    [email] = mailer.emails
    link = extract_link(email.text)
    assert email.recipient == member.email
    assert link.startswith("https://replydeck.example/auth/open?token=")
    assert f'href="{link}"' in email.html


def test_email_case_and_surrounding_spaces_are_ignored(client, member, mailer):
    request_link(client, f"  {member.email.upper()} ")

    assert [email.recipient for email in mailer.emails] == [member.email]


def test_email_without_membership_gets_404_and_no_mail(client, mailer):
    response = request_link(client, "stranger@elsewhere.test")

    assert (response.status_code, response.json["code"]) == (404, "account_not_found")
    assert mailer.emails == []


def test_deactivated_user_gets_no_link(client, member):
    member.deactivate()

    assert request_link(client, member.email).status_code == 404


def test_queued_mail_is_not_sent_to_a_deactivated_user(member, mailer):
    member.deactivate()

    send_sign_in_email.delay(member.id).get()

    assert mailer.emails == []


@pytest.mark.parametrize("email", ["", "no-at-sign", "a\x00@b.example", "\ud83d@b.example", 7])
def test_malformed_email_gets_400(client, email):
    response = request_link(client, email)

    assert (response.status_code, response.json["code"]) == (400, "invalid_request")


def test_host_header_does_not_change_the_link(client, member, mailer):
    request_link(client, member.email, headers={"Host": "other.example"})

    assert "other.example" not in mailer.emails[0].text


def test_company_name_is_escaped_in_the_html_mail(app, client, member, mailer):
    with app.app_context():
        db.session.execute(update(Company).values(name="<b>R&D</b>"))
        db.session.commit()

    request_link(client, member.email)

    assert "&lt;b&gt;R&amp;D&lt;/b&gt;" in mailer.emails[0].html


def test_token_is_exchanged_for_a_30_day_session_and_the_account(client, member, token):
    body = verify_token(client, token).json

    lifetime = datetime.fromisoformat(body["expiresAt"]) - get_current_time()
    assert timedelta(days=29) < lifetime <= timedelta(days=30)
    assert body["account"] == {
        "userId": str(member.id),
        "email": member.email,
        "displayName": "Test User",
        "role": "member",
        "companyId": str(member.company_id),
        "companyName": "Northwind",
    }
    headers = {"Authorization": f"Bearer {body['sessionToken']}"}
    assert client.get("/sync", headers=headers).status_code == 200


def test_token_works_once_among_concurrent_requests(app, token):
    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(lambda _: verify_token(app.test_client(), token), range(8))

    assert sorted(response.status_code for response in responses) == [200] + [400] * 7


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(10, 200), (15, 400)])
def test_token_expires_after_15_minutes(app, client, token, age_minutes, expected_status):
    with app.app_context():
        expires_at = SignInToken.expires_at - timedelta(minutes=age_minutes)
        db.session.execute(update(SignInToken).values(expires_at=expires_at))
        db.session.commit()

    assert verify_token(client, token).status_code == expected_status


def test_token_of_a_deactivated_user_is_invalid(client, member, token):
    member.deactivate()

    assert verify_token(client, token).json["code"] == "invalid_link"


def test_token_created_during_a_deactivation_is_invalid(app, client, member):
    member.deactivate()
    with app.app_context():
        token = create_sign_in_token(member.id)

    assert verify_token(client, token).json["code"] == "invalid_link"


def test_token_is_not_stored_in_plain_text(app, token):
    with app.app_context():
        assert token.encode() not in db.session.scalar(select(SignInToken.token_hash))


def test_mail_scanner_gets_no_session_and_the_user_still_signs_in(client, token):
    for method in ("HEAD", "GET"):
        response = client.open(f"/auth/open?token={token}", method=method)
        assert response.status_code == 200
        assert "Set-Cookie" not in response.headers
    assert client.get(f"/auth/verify?token={token}").status_code == 405

    assert verify_token(client, token).status_code == 200


def test_landing_page_on_android_opens_only_this_app(client, token):
    page = client.get(f"/auth/open?token={token}", headers={"User-Agent": ANDROID_USER_AGENT}).text

    intent_url = f"intent://sign-in?token={token}#Intent;scheme=replydeck;package=com.replydeck;end"
    assert f'href="{intent_url}"' in page
    assert "QR code" not in page


def test_landing_page_on_a_desktop_shows_a_qr_code(client, token):
    assert 'src="data:image/svg+xml' in client.get(f"/auth/open?token={token}").text


@pytest.mark.parametrize("token", ["", "short", "a" * 20 + "#Intent;package=x.y;end"])
def test_landing_page_does_not_echo_a_malformed_token(client, token):
    response = client.get("/auth/open", query_string={"token": token})

    assert response.status_code == 400
    assert "This link is incomplete" in response.text
    assert "intent:" not in response.text


@pytest.mark.parametrize("settings_overrides", [{"sign_in_email_rate_limit": "2/day"}])
def test_links_are_limited_per_email(client, member, manager):
    emails = [member.email, member.email.upper(), member.email, manager.email]

    responses = [request_link(client, email) for email in emails]

    assert [response.status_code for response in responses] == [204, 204, 429, 204]
    assert responses[2].json["code"] == "rate_limited"
    assert int(responses[2].headers["Retry-After"]) > 0


@pytest.mark.parametrize(
    ("settings_overrides", "expected_statuses"),
    [
        ({"sign_in_address_rate_limit": "1/day"}, [404, 429, 429]),
        ({"sign_in_address_rate_limit": "1/day", "trusted_proxy_count": 1}, [404, 404, 429]),
    ],
    ids=["direct", "behind a proxy"],
)
def test_address_limit_trusts_only_configured_proxies(client, expected_statuses):
    forwarded_addresses = ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"]

    responses = [
        request_link(client, f"user{index}@a.example", headers={"X-Forwarded-For": addresses})
        for index, addresses in enumerate(forwarded_addresses)
    ]

    assert [response.status_code for response in responses] == expected_statuses
