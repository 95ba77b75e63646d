"""Applies verified store transactions to subscriptions and their installations."""

from dataclasses import asdict
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from kurso.alerts.baseline import resume_premium_alerts
from kurso.entitlements.models import Subscription
from kurso.entitlements.repository import has_premium, list_subscribers, lock_subscription
from kurso.entitlements.schemas import Entitlement, EntitlementStatus
from kurso.entitlements.verifier import PLAN_BY_PRODUCT_ID, StoreTransaction
from kurso.events.hub import publish_event
from kurso.events.schemas import EntitlementChangedEvent
from kurso.installations.models import Installation


def get_status(subscription: Subscription | None, current_time: datetime) -> EntitlementStatus:
    if subscription is None:
        return "invalid"
    if subscription.revoked_at is not None:
        return "revoked"
    return "active" if subscription.expires_at > current_time else "expired"


def create_entitlement(subscription: Subscription | None, current_time: datetime) -> Entitlement:
    status = get_status(subscription, current_time)
    is_premium = status == "active"
    return Entitlement(
        premium=is_premium,
        plan=PLAN_BY_PRODUCT_ID[subscription.product_id] if subscription and is_premium else "none",
        status=status,
        product_id=subscription.product_id if subscription else None,
        expires_at=subscription.expires_at if subscription else None,
        is_family_shared=subscription.is_family_shared if subscription else False,
        verified_at=current_time,
    )


def is_superseded(transaction: StoreTransaction, stored: Subscription) -> bool:
    """A later billing period wins, and within one period the later signature."""
    return (transaction.purchased_at, transaction.signed_at) <= (
        stored.purchased_at,
        stored.signed_at,
    )


async def record_transaction(
    session: AsyncSession, transaction: StoreTransaction, current_time: datetime
) -> Entitlement:
    """Returns the subscription's entitlement. A replayed `transaction` changes nothing."""
    stored = await lock_subscription(session, transaction.original_transaction_id)
    previous_entitlement = create_entitlement(stored, current_time)
    if stored and is_superseded(transaction, stored):
        return previous_entitlement

    subscription = await session.merge(Subscription(**asdict(transaction)))
    entitlement = create_entitlement(subscription, current_time)
    if entitlement != previous_entitlement:
        event = EntitlementChangedEvent(type="entitlementChanged", entitlement=entitlement)
        for installation in await list_subscribers(session, transaction.original_transaction_id):
            if entitlement.premium and not previous_entitlement.premium:
                await resume_premium_alerts(session, installation, current_time)
            await publish_event(session, installation, event)
    return entitlement


async def subscribe_installation(
    session: AsyncSession,
    installation: Installation,
    transaction: StoreTransaction,
    current_time: datetime,
) -> Entitlement:
    entitlement = await record_transaction(session, transaction, current_time)
    was_premium = await has_premium(session, installation.id, current_time)
    installation.subscription_id = transaction.original_transaction_id
    if entitlement.premium and not was_premium:
        await resume_premium_alerts(session, installation, current_time)
    return entitlement
