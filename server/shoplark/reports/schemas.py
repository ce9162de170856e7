from enum import StrEnum, auto

from shoplark.core.schemas import Schema
from shoplark.finance.schemas import StatementQuery


class ReportType(StrEnum):
    sales = auto()
    sale_lines = auto()
    stock = auto()
    payroll = auto()
    receivable_payable = auto()
    statement = auto()


class ReportRequest(StatementQuery):
    type: ReportType

    def build_file_name(self) -> str:
        return f"shoplark-{self.type.replace('_', '-')}-{self.from_date}-to-{self.to_date}.csv"


class ReportSummary(Schema):
    file_name: str
    row_count: int
