import pytest

from tests.commands.library import list_bodies, list_library

SNIPPETS = ';sig,"Regards,\nAna",Signature\nty,Thank you.,\n'


@pytest.mark.parametrize("header", ["abbreviation,snippet,label\n", ""])
def test_text_expander_layout(import_templates, member, header):
    import_templates(header + SNIPPETS)

    assert list_library(member) == [
        ("Signature", "Regards,\nAna", (), ";sig"),
        ("ty", "Thank you.", (), "ty"),
    ]


def test_headerless_row_labelled_like_a_column_is_not_a_header(import_templates, member):
    import_templates("hi,Hi there.,Greeting\ntxt,Text us.,Text\n")

    assert list_bodies(member) == ["Hi there.", "Text us."]


@pytest.mark.parametrize("header", ["Titel,Inhalt", "Name,Reply text", "title,answer 1"])
def test_unknown_header_is_not_read_as_a_snippet(import_templates, header):
    output = import_templates(f"{header}\nHello,Hi there.\n", exit_code=1)

    assert "no header with the column `body`" in output


def test_chatwoot_layout_ignores_its_own_ids(import_templates, member):
    output = import_templates("id,short_code,content\n7,refund,It is refunded.\n")

    assert "Ignored columns: 'id'" in output
    assert list_library(member) == [("refund", "It is refunded.", (), "refund")]


@pytest.mark.parametrize("shortcut_column", ["shortcuts", "tags"])
def test_livechat_layout_skips_private_rows(import_templates, member, shortcut_column):
    output = import_templates(
        f"text,{shortcut_column},group_id,is_private\n"
        "Welcome back.,hello|hi,0,false\n"
        "My own note.,not a shortcut,0,TRUE\n"
    )

    assert "Skipped the private rows on these lines: 3." in output
    assert list_library(member) == [("hello", "Welcome back.", (), "hello")]


def test_unknown_privacy_value_is_an_error(import_templates):
    output = import_templates("text,is_private\nMy own note.,WAHR\n", exit_code=1)

    assert "Line 2: is_private must be true or false, not 'WAHR'" in output


def test_two_columns_for_one_field_are_an_error(import_templates):
    assert "two columns hold the body" in import_templates("body,Body\nA,B\n", exit_code=1)
