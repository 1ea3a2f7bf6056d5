import httpx
import pytest

from dev.databases import create_scratch_database
from dev.stack.production import open_production_stack
from tests.entrypoints import first_sale
from tests.entrypoints.installation import (
    build_wheel,
    create_git_repository,
    install_server,
    locate_package,
)
from tests.support.accounts import PASSWORD


@pytest.fixture(scope="module", params=[build_wheel, create_git_repository], ids=["wheel", "git"])
def bin_directory(request, tmp_path_factory):
    requirement = request.param(tmp_path_factory.mktemp("source"))
    return install_server(requirement, tmp_path_factory.mktemp("environment"))


@pytest.fixture
async def installed_stack(bin_directory):
    """Follows docs/deployment.md with the installed command, from an empty database."""
    async with (
        create_scratch_database() as database_url,
        open_production_stack(database_url) as stack,
    ):
        stack.bin_directory = bin_directory
        stack.environment["OPERATOR_PASSWORD"] = PASSWORD
        stack.run_command("migrate")
        stack.run_command(
            "create-operator", f"--email={first_sale.OPERATOR_EMAIL}", "--full-name=Noor Haddad"
        )
        stack.run_command("load-starter-catalog")
        await stack.start_command("worker", "--concurrency=1")
        await stack.start_command("beat")
        yield stack


@pytest.fixture
async def client(installed_stack):
    api = await installed_stack.start_api()
    async with httpx.AsyncClient(base_url=f"http://127.0.0.1:{api.port}", timeout=60) as client:
        yield client


def test_environment_imports_the_installed_copy(bin_directory):
    assert locate_package(bin_directory).is_relative_to(bin_directory.parent)


async def test_installed_server_sells_and_scores_a_test(installed_stack, client):
    operator, admin, candidate = (first_sale.ApiUser(client) for _ in range(3))

    await first_sale.prepare_platform(operator)
    await first_sale.create_institution(admin, operator, installed_stack.mailbox)
    await first_sale.assign_career_interests(admin, retail_price=2000)
    attempt_id = await first_sale.accept_invitation(candidate, installed_stack.mailbox)
    await first_sale.pay_by_reference(candidate, operator, attempt_id)
    await first_sale.take_test(candidate, attempt_id, option_index=3)

    result = await candidate.get_json(f"/attempts/{attempt_id}/result")
    assert [scale["score"] for scale in result["scales"]] == [4] * 6
    assert (await admin.get_json("/finance/summary"))["balance"] == 1300
