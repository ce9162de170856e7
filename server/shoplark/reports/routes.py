from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse
from sqlalchemy.ext.asyncio import AsyncSession

from shoplark.companies.access import require_permission
from shoplark.core.database import AppSessionFactory, DatabaseSession
from shoplark.core.permissions import Member, Permission
from shoplark.finance.scope import resolve_scope
from shoplark.reports.account_reports import build_balances_report, build_payroll_report
from shoplark.reports.sales_reports import build_sale_lines_report, build_sales_report
from shoplark.reports.schemas import ReportRequest, ReportSummary, ReportType
from shoplark.reports.statement_report import build_statement_report
from shoplark.reports.stock_report import build_stock_report
from shoplark.reports.streaming import Report, count_report_rows, stream_report

router = APIRouter(tags=["reports"])

ReportReader = Annotated[Member, require_permission(Permission.export_reports)]

REPORT_BUILDERS = {
    ReportType.sales: (build_sales_report, Permission.export_reports),
    ReportType.sale_lines: (build_sale_lines_report, Permission.export_reports),
    ReportType.stock: (build_stock_report, Permission.export_reports),
    ReportType.payroll: (build_payroll_report, Permission.manage_payroll),
    ReportType.receivable_payable: (build_balances_report, Permission.manage_finance),
}


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


async def prepare_report(session: AsyncSession, member: Member, request: ReportRequest) -> Report:
    if request.type is ReportType.statement:
        member.check_permission(Permission.manage_finance)
        return await build_statement_report(session, await resolve_scope(session, member, request))
    build_report, permission = REPORT_BUILDERS[request.type]
    member.check_permission(permission)
    return build_report(await resolve_scope(session, member, request))


@router.post("/reports", response_class=CsvResponse)
async def create_report(
    request: ReportRequest, session: DatabaseSession, session_factory: AppSessionFactory, member: ReportReader
) -> CsvResponse:
    report = await prepare_report(session, member, request)
    return CsvResponse(
        stream_report(session_factory, report),
        headers={"Content-Disposition": f'attachment; filename="{request.build_file_name()}"'},
    )


@router.get("/reports", response_class=CsvResponse)
async def download_report(
    query: Annotated[ReportRequest, Query()],
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    member: ReportReader,
) -> CsvResponse:
    """Return the same file as the POST. A phone can write only the answer to a GET straight to disk."""
    return await create_report(query, session, session_factory, member)


@router.get("/reports/summary")
async def get_report_summary(
    query: Annotated[ReportRequest, Query()], session: DatabaseSession, member: ReportReader
) -> ReportSummary:
    report = await prepare_report(session, member, query)
    return ReportSummary(
        file_name=query.build_file_name(), row_count=await count_report_rows(session, report)
    )
