from dev.demo.shop import DemoShop
from dueleaf.team.invitations import invite_member
from dueleaf.team.schemas import InvitationCreate

INVITATION = InvitationCreate(contact="invitee@dueleaf.example", display_name="Maya Levi")


async def seed_team(shop: DemoShop) -> None:
    await invite_member(shop.container, shop.owner, INVITATION)
