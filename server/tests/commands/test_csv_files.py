import pytest

from replydeck.csv_files import MAX_FILE_BYTES
from tests.commands.library import list_bodies, list_library

ROWS = 'Gruß,"Grüße,\nAna",Deutsch\nPrice,It’s 5 €,\n'
CLEAN_FILE = f"title,body,category\n{ROWS}"
SEMICOLON_FILE = 'title;body;category\nGruß;"Grüße,\nAna";Deutsch\nPrice;It’s 5 €;\n'

FILE_VARIANTS = {
    "bom": CLEAN_FILE.encode("utf-8-sig"),
    "utf-16": CLEAN_FILE.encode("utf-16"),
    "utf-16-without-bom": CLEAN_FILE.encode("utf-16-le"),
    "windows-1252": SEMICOLON_FILE.replace("\n", "\r\n").encode("cp1252"),
    "semicolons": SEMICOLON_FILE,
    "tabs": SEMICOLON_FILE.replace(";", "\t"),
    "space-after-delimiter": SEMICOLON_FILE.replace(";", "; "),
    "excel-delimiter-line": f"sep=;\n{SEMICOLON_FILE}",
    "crlf": CLEAN_FILE.replace("\n", "\r\n"),
    "mixed-line-endings": "title,body,category\n" + ROWS.replace("\n", "\r\n"),
    "cr": CLEAN_FILE.replace("\n", "\r"),
    "header-case": f"Title , BODY,Category\n{ROWS}",
    "empty-rows": f"\ntitle,body,category\n,,\n  \n{ROWS},,\n\n",
    "title-row": f"Our replies\n\n{CLEAN_FILE}",
    "repeated-header": f"title,body,category\n{CLEAN_FILE}",
    "trailing-delimiter": f"title,body,category,\n{ROWS}",
}


@pytest.mark.parametrize("content", FILE_VARIANTS.values(), ids=FILE_VARIANTS)
def test_file_variant_reads_like_the_clean_file(import_templates, member, content):
    import_templates(content)

    assert list_library(member) == [
        ("Gruß", "Grüße,\nAna", ("Deutsch",), None),
        ("Price", "It’s 5 €", (), None),
    ]


@pytest.mark.parametrize(
    "body", ["Grüße", "Não há ação", "Åse Ødegård", "Hélène", "à 5 €", "½ ©®™"]
)
def test_short_windows_1252_file_is_not_read_as_another_code_page(import_templates, member, body):
    import_templates(f"title,body\r\nHi,{body}\r\n".encode("cp1252"))

    assert list_bodies(member) == [body]


def test_encoding_is_detected_from_the_whole_file(import_templates, member):
    import_templates(("body\n" + ("Hello. " * 500 + "\n") * 100 + "Grüße\n").encode("cp1252"))

    assert list_bodies(member)[-1] == "Grüße"


@pytest.mark.parametrize(
    ("body", "encoding"),
    [("Спасибо за заказ", "cp1251"), ("Dziękujemy, przesyłka została wysłana w środę", "cp1250")],
)
def test_other_code_page_needs_the_encoding_option(import_templates, member, body, encoding):
    content = f"body\n{body}\n".encode(encoding)

    assert f"encoding {encoding}" in import_templates(content, exit_code=1)
    import_templates(content, "--encoding", encoding)
    assert list_bodies(member) == [body]


def test_delimiters_are_text_in_a_file_with_one_column(import_templates, member):
    import_templates('body\nHello, Ana\nBye, Ana\n"Yes; no"\n')

    assert list_bodies(member) == ["Hello, Ana", "Bye, Ana", "Yes; no"]


def test_backslashes_and_apostrophes_are_text(import_templates, member):
    import_templates("title,body\n'A',C:\\\n'B','Tis 5\" wide\n")

    assert list_bodies(member) == ["C:\\", "'Tis 5\" wide"]


@pytest.mark.parametrize(
    ("content", "options", "message"),
    [
        (b"", [], "The file is empty"),
        (b"PK\x03\x04\x14\x00\x06\x00\x08\x00\x00\x00", [], "Save it as CSV"),
        (b"body\nGr\xfc\xdfe\n", ["--encoding=utf-8"], "cannot be decoded as utf-8"),
        (b"body\nHi\n", ["--encoding=unknown"], "unknown encoding"),
        (b"body\nHi\x00\n", ["--encoding=utf-8"], "Line 2: contains a NUL"),
    ],
)
def test_unreadable_file_is_an_error(import_templates, content, options, message):
    assert message in import_templates(content, *options, exit_code=1)


def test_file_past_the_size_limit_is_refused(run_command, write_file, company_id):
    path = write_file("body\n")
    with path.open("ab") as file:
        file.truncate(MAX_FILE_BYTES + 1)

    output = run_command("templates", "import", "--company", company_id, path, exit_code=1)

    assert "larger than 256 MiB" in output
