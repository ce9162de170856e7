"""Payables, deletion requests, files and the sales report. Nothing is paid or erased."""

from decimal import Decimal
from uuid import UUID, uuid4

from fastapi import APIRouter, Response, UploadFile

from dev.memory_server.sales import list_store_sales
from dev.memory_server.state import CurrentCompany, CurrentUser, build_page, get_record
from shoplark.core.errors import InvalidInputError
from shoplark.core.pagination import Page
from shoplark.core.time import get_current_time, get_local_date
from shoplark.files.schemas import UploadResponse
from shoplark.finance.models import PayableStatus
from shoplark.finance.schemas import CreatePayableRequest, PayableDetail
from shoplark.privacy.models import DELETION_PERIOD, DeletionStatus
from shoplark.privacy.schemas import DeletionRequestSummary
from shoplark.reports.schemas import ReportRequest, ReportType
from shoplark.reports.streaming import format_csv

router = APIRouter()


@router.post("/payables", status_code=201)
async def create_payable(request: CreatePayableRequest, company: CurrentCompany) -> PayableDetail:
    request.bill_date = request.bill_date or company.get_today()
    payable = PayableDetail(
        **dict(request),
        paid_amount=Decimal(0),
        outstanding=request.amount,
        status=PayableStatus.open,
        payments=[],
    )
    return company.payables.setdefault(payable.id, payable)


@router.get("/payables")
async def list_payables(company: CurrentCompany) -> Page[PayableDetail]:
    return build_page(company.payables.values())


@router.post("/deletion-requests", status_code=201)
async def request_deletion(user: CurrentUser, company: CurrentCompany) -> DeletionRequestSummary:
    now = get_current_time()
    request = DeletionRequestSummary(
        id=uuid4(),
        user_id=user.id,
        label=user.full_name,
        role=user.role,
        status=DeletionStatus.open,
        is_requested_by_user=True,
        requested_at=now,
        due_at=now + DELETION_PERIOD,
        completed_at=None,
    )
    return company.deletion_requests.setdefault(user.id, request)


@router.get("/deletion-requests")
async def list_deletion_requests(company: CurrentCompany) -> Page[DeletionRequestSummary]:
    return build_page(company.deletion_requests.values())


@router.post("/files", status_code=201)
async def upload_file(file: UploadFile, company: CurrentCompany) -> UploadResponse:
    file_id = uuid4()
    company.files[file_id] = await file.read()
    return UploadResponse(path=f"/files/{file_id}")


@router.get("/files/{file_id}")
async def get_file(file_id: UUID, company: CurrentCompany) -> Response:
    return Response(get_record(company.files, file_id), media_type="image/jpeg")


@router.post("/reports")
async def create_report(request: ReportRequest, company: CurrentCompany) -> Response:
    if request.type is not ReportType.sales:
        raise InvalidInputError("not_in_memory_server", "The in-memory server has only the sales report.")
    rows = [
        (day, sale.receipt_code, sale.total)
        for sale in reversed(list_store_sales(company, request.store_id))
        if request.from_date <= (day := get_local_date(sale.at, company.timezone)) <= request.to_date
    ]
    return Response(format_csv([("Date", "Receipt", "Total"), *rows]), media_type="text/csv")
