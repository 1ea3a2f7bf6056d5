import pytest

from tests.api.access.operations import list_operations


@pytest.fixture(scope="session")
def operations(session_app):
    return list_operations(session_app)


@pytest.fixture(scope="session")
def protected_operations(operations):
    return [operation for operation in operations if operation.policy]
