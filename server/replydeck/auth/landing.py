"""What a browser sees of a sign-in link when Android has not opened the app directly."""

import re

import segno
from apiflask import APIBlueprint
from flask import Response, jsonify, render_template, request

from replydeck.auth.links import LINK_LIFETIME_MINUTES, TOKEN_PATTERN, build_sign_in_link
from replydeck.settings import get_settings

ANDROID_PACKAGE_NAME = "com.replydeck"

blueprint = APIBlueprint("landing", __name__, enable_openapi=False)


@blueprint.get("/auth/open")
def render_landing_page() -> tuple[str, int]:
    """Never consumes the token, because mail scanners open links before the user does."""
    token = request.args.get("token", "")
    if not re.fullmatch(TOKEN_PATTERN, token):
        return render_template("landing.html"), 400
    page = render_template(
        "landing.html",
        # Naming the package keeps the token from any other app that registers the scheme.
        intent_url=(
            f"intent://sign-in?token={token}"
            f"#Intent;scheme=replydeck;package={ANDROID_PACKAGE_NAME};end"
        ),
        qr_code_url=None if "Android" in request.user_agent.string else _build_qr_code_url(token),
        lifetime_minutes=LINK_LIFETIME_MINUTES,
    )
    return page, 200


@blueprint.get("/.well-known/assetlinks.json")
def list_asset_links() -> Response:
    """Lets Android verify the App Link, so that a sign-in link opens the app without a browser."""
    fingerprints = get_settings().android_certificate_fingerprints
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": ANDROID_PACKAGE_NAME,
            "sha256_cert_fingerprints": fingerprints,
        },
    }
    return jsonify([statement] if fingerprints else [])


def _build_qr_code_url(token: str) -> str:
    return segno.make_qr(build_sign_in_link(token)).svg_data_uri(light="#fff", omitsize=True)
