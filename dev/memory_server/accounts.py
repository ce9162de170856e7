"""Sign-in, companies and stores."""

from uuid import uuid4

from fastapi import APIRouter

from dev.memory_server.state import AppState, Company, CurrentCompany, CurrentUser, State, User, build_page
from shoplark.accounts.models import AuthSession
from shoplark.accounts.schemas import (
    AccountResponse,
    AuthOptionsResponse,
    RefreshTokenRequest,
    SignInRequest,
    SignUpRequest,
    SocialSignInRequest,
    TokenResponse,
)
from shoplark.accounts.tokens import issue_tokens
from shoplark.companies.locales import get_locale_options
from shoplark.companies.schemas import (
    CompanyResponse,
    CreateCompanyRequest,
    CreateStoreRequest,
    MembershipResponse,
    StoreResponse,
    WarehouseResponse,
)
from shoplark.core.errors import UnauthorizedError
from shoplark.core.pagination import Page
from shoplark.core.permissions import ROLE_PERMISSIONS
from shoplark.core.time import get_current_time

router = APIRouter()
router.add_api_route("/locale-options", get_locale_options)


def start_session(state: State, user: User) -> TokenResponse:
    return issue_tokens(AuthSession(id=uuid4(), user_id=user.id, used_generation=0), state.settings)


def add_company(state: State, request: CreateCompanyRequest) -> Company:
    details = CompanyResponse(
        **request.model_dump(by_alias=False, exclude={"id"}),
        id=request.id or uuid4(),
        created_at=get_current_time(),
        people_revision=0,
        deletion_due_at=None,
    )
    return state.companies.setdefault(details.id, Company(details))


def add_store(company: Company, name: str, receipt_note: str | None = None) -> StoreResponse:
    store = StoreResponse(
        id=uuid4(), name=name, warehouse_id=uuid4(), uses_cash_drawer=False, receipt_note=receipt_note
    )
    company.stores[store.id] = store
    company.warehouses[store.warehouse_id] = WarehouseResponse(id=store.warehouse_id, name=name)
    return store


def build_membership(user: User, company: Company) -> MembershipResponse:
    return MembershipResponse(
        id=user.id,
        employee_id=user.id,
        company=company.details,
        role=user.role,
        permissions=sorted(ROLE_PERMISSIONS[user.role]),
        store_id=user.store_id,
        stores=[store for store in company.stores.values() if user.store_id in (None, store.id)],
        warehouses=list(company.warehouses.values()),
    )


@router.get("/auth/options")
async def get_auth_options() -> AuthOptionsResponse:
    return AuthOptionsResponse(can_send_mail=False, providers=[])


@router.post("/auth/signup", status_code=201)
async def sign_up(request: SignUpRequest, state: AppState) -> TokenResponse:
    user = User(**dict(request))
    state.users[user.id] = user
    return start_session(state, user)


@router.post("/auth/login")
async def sign_in(request: SignInRequest, state: AppState) -> TokenResponse:
    for user in state.users.values():
        if (user.email, user.password) == (request.email, request.password):
            return start_session(state, user)
    raise UnauthorizedError("invalid_credentials", "The email or password is incorrect.")


@router.post("/auth/social")
async def sign_in_as_demo_owner(_request: SocialSignInRequest, state: AppState) -> TokenResponse:
    return start_session(state, next(iter(state.users.values())))


@router.post("/auth/refresh")
async def refresh_tokens(request: RefreshTokenRequest, state: AppState) -> TokenResponse:
    return start_session(state, state.get_token_user(request.refresh_token, "refresh"))


@router.post("/auth/logout", status_code=204)
async def sign_out() -> None:
    """No session is stored, so none is revoked."""


@router.get("/me")
async def get_account(user: CurrentUser) -> AccountResponse:
    return AccountResponse(
        id=user.id,
        email=user.email,
        full_name=user.full_name,
        has_password=True,
        deletion_due_at=None,
        memberships=[build_membership(user, user.company)] if user.company else [],
        former_company_ids=[],
    )


@router.post("/companies", status_code=201)
async def create_company(
    request: CreateCompanyRequest, state: AppState, user: CurrentUser
) -> CompanyResponse:
    user.company = add_company(state, request)
    if not user.company.stores:
        add_store(user.company, request.name)
    return user.company.details


@router.get("/companies")
async def list_companies(user: CurrentUser) -> Page[CompanyResponse]:
    return build_page([user.company.details] if user.company else [])


@router.post("/stores", status_code=201)
async def create_store(request: CreateStoreRequest, company: CurrentCompany) -> StoreResponse:
    return add_store(company, request.name, request.receipt_note)


@router.get("/stores")
async def list_stores(company: CurrentCompany) -> Page[StoreResponse]:
    return build_page(company.stores.values())
