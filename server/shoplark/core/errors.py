"""The error family. Every refusal reaches the client as `{code, message}`."""

from typing import Any, ClassVar

from fastapi.responses import JSONResponse

from shoplark.core.schemas import Schema


class ErrorResponse(Schema):
    code: str
    message: str
    fields: dict[str, str] | None = None
    details: dict[str, Any] | None = None


class ApiError(Exception):
    """A refusal. `code` is stable snake_case; `message` is shown to the user.

    `fields` maps a JSON path of the request ("lines.0.qty") to the message for that input.
    `field` is the short form for one input whose message is `message`.
    """

    status_code: ClassVar[int] = 500

    def __init__(
        self,
        code: str,
        message: str,
        *,
        field: str | None = None,
        fields: dict[str, str] | None = None,
        details: dict[str, Any] | None = None,
    ) -> None:
        super().__init__(code)
        self.body = ErrorResponse(
            code=code, message=message, fields={field: message} if field else fields, details=details
        )

    def build_response(self) -> JSONResponse:
        return JSONResponse(self.body.model_dump(mode="json", exclude_none=True), self.status_code)


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503


class WrongCompanyError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__("wrong_company", "That belongs to another company.")


class WrongStoreError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__("wrong_store", "That belongs to another store.")


class IdConflictError(ConflictError):
    """A client-generated id that already names a different record."""

    def __init__(self) -> None:
        super().__init__("id_conflict", "A different record was already saved under this reference.")
