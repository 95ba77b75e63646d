from typing import Annotated

from pydantic import AfterValidator, Field

from kurso.assets.catalogue import ASSET_CODES


def validate_asset_code(asset_code: str) -> str:
    if asset_code not in ASSET_CODES:
        raise ValueError(f"unknown asset: asset_code={asset_code!r}")
    return asset_code


KnownAssetCode = Annotated[
    str, Field(max_length=16, examples=["BTC"]), AfterValidator(validate_asset_code)
]
