from django.urls import path

from leadline.organisations import views

urlpatterns = [
    path("organisations", views.OrganisationListView.as_view()),
    path("organisation", views.OrganisationView.as_view()),
    path("organisation/stage-labels", views.StageLabelsView.as_view()),
    path("organisation/intake-secret", views.IntakeSecretView.as_view()),
    path("team", views.TeamView.as_view()),
    path("team/<uuid:member_id>", views.TeamMemberView.as_view()),
    path("me", views.ProfileView.as_view()),
]
