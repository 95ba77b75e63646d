from collections.abc import AsyncIterator
from typing import Annotated

import structlog
from fastapi import APIRouter, Depends, Request

from kurso.clock import CurrentTime
from kurso.database import SessionDependency
from kurso.entitlements.schemas import Entitlement, ReceiptSubmission, StoreNotification
from kurso.entitlements.service import (
    create_entitlement,
    record_transaction,
    subscribe_installation,
)
from kurso.entitlements.verifier import (
    InvalidReceiptError,
    ReceiptVerifier,
    VerificationUnavailableError,
)
from kurso.errors import ApiError, describe_errors
from kurso.installations.write_access import ExistingInstallation, NewCallerDependency

logger = structlog.get_logger()

router = APIRouter(tags=["entitlement"], responses=describe_errors(400, 413, 422, 503))


async def get_verifier(request: Request) -> AsyncIterator[ReceiptVerifier]:
    try:
        yield request.app.state.receipt_verifier
    except VerificationUnavailableError as error:
        raise ApiError(503, "verification_unavailable", str(error)) from error


Verifier = Annotated[ReceiptVerifier, Depends(get_verifier, scope="function")]


@router.post("/entitlement/verify", responses=describe_errors(401, 429))
async def verify_entitlement(
    session: SessionDependency,
    installation: ExistingInstallation,
    new_caller: NewCallerDependency,
    verifier: Verifier,
    current_time: CurrentTime,
    body: ReceiptSubmission,
) -> Entitlement:
    """A 200 reply is final, also when `premium` is false. Any other status decides nothing."""
    if installation is None:
        if body.may_create_installation:
            installation = await new_caller.create_installation()
        else:
            await new_caller.enforce_write_limit()
    try:
        transaction = verifier.verify_receipt(body.receipt)
    except InvalidReceiptError as error:
        logger.info("receipt_rejected", reason=str(error))
        if installation:
            installation.subscription_id = None
        return create_entitlement(None, current_time)
    if installation is None:
        return await record_transaction(session, transaction, current_time)
    return await subscribe_installation(session, installation, transaction, current_time)


@router.post("/entitlement/notifications", status_code=204)
async def receive_store_notification(
    session: SessionDependency,
    verifier: Verifier,
    current_time: CurrentTime,
    body: StoreNotification,
) -> None:
    """Called by the store. The payload's signature is the only credential."""
    try:
        transaction = verifier.verify_notification(body.signed_payload)
    except InvalidReceiptError as error:
        raise ApiError(400, "invalid_request", str(error)) from error
    if transaction:
        await record_transaction(session, transaction, current_time)
