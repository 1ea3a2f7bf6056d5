from pathloom.core.errors import InvalidInputError


class InvalidImageError(InvalidInputError):
    code = "invalid_image"


class TooManyPixelsError(InvalidInputError):
    code = "too_many_pixels"
