"""Prints the OpenAPI document: `python -m replydeck.openapi`."""

import json
import re
import secrets
from typing import Any

from replydeck.app import create_app
from replydeck.mail import SmtpMailer
from replydeck.settings import MailSettings, Settings

_ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}}


def _flatten_schema_names(document: dict[str, Any]) -> dict[str, Any]:
    """Merge APIFlask's `Parent.Child` copies of each nested schema into one `Child`."""
    text = re.sub(r"(#/components/schemas/)\w+\.", r"\1", json.dumps(document))
    text = re.sub(r"(#/components/schemas/)(HTTP|Validation)Error\b", r"\1ErrorResponse", text)
    flattened: dict[str, Any] = json.loads(text)
    schemas = flattened["components"]["schemas"]
    del schemas["ValidationError"]
    schemas["ErrorResponse"] = schemas.pop("HTTPError")
    flattened["components"]["schemas"] = {
        name.rpartition(".")[2]: schema for name, schema in schemas.items()
    }
    return flattened


def _add_common_responses(operation: dict[str, Any]) -> None:
    descriptions = {"503": "`service_unavailable`"}
    if "security" in operation:
        descriptions["403"] = "`account_inactive`"
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True
        descriptions["413"] = "`payload_too_large`"
    for status_code, description in descriptions.items():
        response = {"description": description, "content": _ERROR_CONTENT}
        operation["responses"].setdefault(status_code, response)


def generate_openapi_json() -> str:
    # The app only describes its routes here: it opens no connection and sends no mail.
    settings = Settings(
        database_url="postgresql://",
        redis_url=None,
        secret_key=secrets.token_hex(),
        public_url="http://localhost",
    )
    mailer = SmtpMailer(MailSettings(mail_server="localhost", mail_sender="replydeck@localhost"))
    spec = create_app(settings, None, mailer).spec
    assert isinstance(spec, dict)
    document = _flatten_schema_names(spec)
    for path in document["paths"].values():
        for operation in path.values():
            _add_common_responses(operation)
    return json.dumps(document, indent=2, sort_keys=True)


if __name__ == "__main__":
    print(generate_openapi_json())
