"""Converts framework and validation exceptions to the `{code, message}` shape."""

from collections.abc import Mapping, Sequence
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_snake
from starlette.exceptions import HTTPException

from shoplark.core.errors import ApiError, InvalidInputError

# Keyed by Pydantic's error type; the placeholders come from the error's context.
VALIDATION_MESSAGES = {
    "value_error": "{error}",
    "missing": "This is required.",
    "string_too_short": "This is required.",
    "string_too_long": "Use at most {max_length} characters.",
    "too_short": "Add at least {min_length}.",
    "too_long": "Use at most {max_length}.",
    "greater_than": "Enter more than {gt}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
    "int_type": "Enter a whole number.",
    "int_parsing": "Enter a whole number.",
    "decimal_parsing": "Enter an amount such as 12.50.",
    "finite_number": "Enter a number.",
    "enum": "Choose {expected}.",
    "literal_error": "Choose {expected}.",
}
MALFORMED_REQUEST = ("malformed_request", "The request could not be read.")
HTTP_ERRORS = {
    404: ("not_found", "That page does not exist."),
    405: ("method_not_allowed", "That action is not available here."),
    413: ("request_too_large", "That is too large to send."),
}


def build_validation_error(errors: Sequence[Mapping[str, Any]]) -> InvalidInputError:
    """Return one refusal that names the first invalid field and lists all of them in `fields`."""
    fields: dict[str, str] = {}
    for error in errors:
        # The first element of `loc` is the request part: "body", "query", "path" or "header".
        path = error["loc"][1:]
        if error["type"] == "json_invalid" or not path:
            return InvalidInputError(*MALFORMED_REQUEST)
        template = VALIDATION_MESSAGES.get(error["type"], "This value is not valid.")
        fields.setdefault(".".join(map(str, path)), template.format(**error.get("ctx", {})))

    first_path, first_message = next(iter(fields.items()))
    field_name = [part for part in first_path.split(".") if not part.isdigit()][-1]
    label = to_snake(field_name).replace("_", " ").capitalize()
    return InvalidInputError("invalid_input", f"{label}: {first_message}", fields=fields)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return error.build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        return build_validation_error(error.errors()).build_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        # The framework answers 400 for a body that it cannot parse.
        if error.status_code == 400:
            return InvalidInputError(*MALFORMED_REQUEST).build_response()
        code, message = HTTP_ERRORS.get(error.status_code, MALFORMED_REQUEST)
        return JSONResponse({"code": code, "message": message}, error.status_code, error.headers)

    # Starlette re-raises the exception after this response, so the server still logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return ApiError("internal_error", "Something went wrong on the server. Try again.").build_response()
