from enum import StrEnum


class EditionStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    CORRECTED = "corrected"


class SectionId(StrEnum):
    """Declared in reading order."""

    AI_TECH = "ai_tech"
    PRODUCT_BUSINESS = "product_business"
    STOCK_MARKET = "stock_market"


class Market(StrEnum):
    IN = "IN"
    US = "US"


class MarketIndex(StrEnum):
    """Declared in display order."""

    SENSEX = "SENSEX"
    NIFTY50 = "NIFTY50"
    SPX = "SPX"
    NDX = "NDX"
    DJI = "DJI"


SECTION_TITLES = {
    SectionId.AI_TECH: "AI & Tech",
    SectionId.PRODUCT_BUSINESS: "Product & Business",
    SectionId.STOCK_MARKET: "Stock Market",
}

INDEX_TITLES = {
    MarketIndex.SENSEX: "Sensex",
    MarketIndex.NIFTY50: "Nifty 50",
    MarketIndex.SPX: "S&P 500",
    MarketIndex.NDX: "Nasdaq 100",
    MarketIndex.DJI: "Dow",
}

INDEX_MARKETS = {
    MarketIndex.SENSEX: Market.IN,
    MarketIndex.NIFTY50: Market.IN,
    MarketIndex.SPX: Market.US,
    MarketIndex.NDX: Market.US,
    MarketIndex.DJI: Market.US,
}
