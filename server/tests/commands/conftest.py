import pytest


@pytest.fixture
def run_command(app):
    """Run a `flask` command, require `exit_code`, and return its output."""

    def run(*arguments, exit_code=0):
        result = app.test_cli_runner().invoke(args=map(str, arguments), catch_exceptions=False)
        assert result.exit_code == exit_code, result.output
        return result.output

    return run


@pytest.fixture
def write_file(tmp_path):
    def write(content):
        path = tmp_path / "input.csv"
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return path

    return write


@pytest.fixture
def import_templates(run_command, write_file, company_id):
    def run(content, *options, company=company_id, exit_code=0):
        arguments = ["--company", company, write_file(content), *options]
        return run_command("templates", "import", *arguments, exit_code=exit_code)

    return run


@pytest.fixture
def export_templates(run_command, tmp_path, company_id):
    def run(company=company_id):
        path = tmp_path / "export.csv"
        run_command("templates", "export", "--company", company, path)
        return path.read_bytes()

    return run
