from django.urls import path

from leadline.agents import views

urlpatterns = [
    path("agents", views.AgentListView.as_view()),
    path("agents/<uuid:agent_id>", views.AgentView.as_view()),
    path("agents/<uuid:agent_id>/questions", views.QuestionnaireView.as_view()),
    path("transfer-rule-previews", views.TransferRulePreviewView.as_view()),
    path("phone-numbers", views.PhoneNumberListView.as_view()),
    path("voices", views.VoiceListView.as_view()),
    path("voices/<str:voice_id>/sample", views.VoiceSampleView.as_view()),
]
