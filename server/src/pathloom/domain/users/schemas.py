from pydantic import ConfigDict

from pathloom.core.schemas import Email, Name, Schema
from pathloom.domain.users.passwords import NewPassword


class NewAccount(Schema):
    model_config = ConfigDict(hide_input_in_errors=True)

    email: Email
    full_name: Name
    password: NewPassword
