from pathloom.core.errors import ConflictError


class TemplateNameTakenError(ConflictError):
    code = "template_name_taken"


class TemplateLimitReachedError(ConflictError):
    code = "template_limit_reached"
