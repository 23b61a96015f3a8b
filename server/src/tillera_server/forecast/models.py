"""The forecast table, which the scheduler writes and the API reads."""

import datetime

from sqlalchemy import DateTime, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tillera_server.database import Base
from tillera_server.reference.models import RegionRecord


class ForecastDayRecord(Base):
    __tablename__ = "forecast_days"

    region_id: Mapped[str] = mapped_column(
        ForeignKey(RegionRecord.id, ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    t_min: Mapped[float]
    t_max: Mapped[float]
    rain_mm: Mapped[float]
    # The instant at which `date` ends in the region's time zone.
    ends_at: Mapped[datetime.datetime] = mapped_column(DateTime(timezone=True))
    fetched_at: Mapped[datetime.datetime] = mapped_column(DateTime(timezone=True))
