"""Installs the server outside the checkout, without a package index."""

import shutil
import subprocess
import sys
import sysconfig
import venv
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
PIP_OPTIONS = ("--no-index", "--no-deps", "--no-build-isolation", "--no-cache-dir")


def run_program(*arguments, directory):
    return subprocess.check_output(arguments, cwd=directory, text=True).strip()


def run_pip(python_path, *arguments, directory):
    run_program(python_path, "-m", "pip", *arguments, *PIP_OPTIONS, directory=directory)


def build_wheel(directory):
    """Return the path of the wheel."""
    run_pip(sys.executable, "wheel", SERVER_DIRECTORY, directory=directory)
    [wheel_path] = directory.glob("*.whl")
    return wheel_path


def create_git_repository(directory):
    """Commit the server's files that git does not ignore, and return the URL for pip."""
    repository = directory / "repository"
    shutil.copytree(SERVER_DIRECTORY, repository / "server", ignore=shutil.ignore_patterns(".*"))
    shutil.copy(SERVER_DIRECTORY.parent / ".gitignore", repository)
    git_command = ("git", "-c", "user.name=Test", "-c", "user.email=test@example.org")
    for arguments in (["init", "--quiet"], ["add", "."], ["commit", "--no-gpg-sign", "-mServer"]):
        run_program(*git_command, *arguments, directory=repository)
    return f"git+{repository.as_uri()}#subdirectory=server"


def install_server(requirement, environment_directory):
    """Install `requirement` in a new virtual environment, and return its `bin` directory.

    The dependencies come from this interpreter's packages. A directory that a .pth file names is
    not searched for further .pth files, so the checkout's editable install stays invisible.
    """
    venv.create(environment_directory, symlinks=True)
    [packages_directory] = environment_directory.glob("lib/*/site-packages")
    (packages_directory / "dependencies.pth").write_text(sysconfig.get_path("purelib"))
    bin_directory = environment_directory / "bin"
    run_pip(
        bin_directory / "python",
        "install",
        "--ignore-installed",
        requirement,
        directory=bin_directory,
    )
    return bin_directory


def locate_package(bin_directory):
    script = "import pathloom; print(pathloom.__file__)"
    return Path(run_program(bin_directory / "python", "-c", script, directory=bin_directory))
