from pathloom.core.schemas import Name, OptionalLine
from pathloom.domain.auth.schemas import CodeMailRequest
from pathloom.domain.users.schemas import NewAccount


class RegistrationRequest(CodeMailRequest):
    full_name: Name


class RegistrationConfirmation(NewAccount):
    code: OptionalLine
    is_founder: bool = False
    device_name: OptionalLine | None = None
