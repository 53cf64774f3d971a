from enum import StrEnum


class VoicesCategory(StrEnum):
    """Declared in reading order."""

    TECH_AI = "tech_ai"
    BUSINESS = "business"
    PRODUCT = "product"
    FINANCE = "finance"
    WEEKEND_ESSAY = "weekend_essay"


CATEGORY_TITLES = {
    VoicesCategory.TECH_AI: "Tech & AI",
    VoicesCategory.BUSINESS: "Business",
    VoicesCategory.PRODUCT: "Product",
    VoicesCategory.FINANCE: "Finance",
    VoicesCategory.WEEKEND_ESSAY: "Weekend essay",
}
